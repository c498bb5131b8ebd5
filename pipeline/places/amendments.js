const CHANGE =
  '(?:(?:in|de)creased?|amend(?:ment|ed)|addendum|extension|expan(?:sion|ded)|enlarge(?:ment|d)|revis(?:ion|ed)|modification)';
const BOUNDARY = '(?:bounda?ry|boundaries|bn?dr?y\\.?)';
const OF_BOUNDARY = `${BOUNDARY} ?(?:${CHANGE}|adjustment|change|reduction|correction|update|(?:in|de)cr?\\b\\.?)`;
const LEADING_CHANGE = new RegExp(
  `^(?:${OF_BOUNDARY}|amendment|addendum)(?: (?:no\\. )?[ivx\\d]+)?(?: (?:to|of|for)|:) (?:the )?`,
  'i',
);
// A railroad's extension is a place, so such a word counts only where it can be nothing else.
const BOUNDARY_CHANGE = new RegExp(
  [
    `\\b${OF_BOUNDARY}`,
    `\\b${CHANGE} ${BOUNDARY}`,
    `\\((?:[^()]* )?${CHANGE}\\b`,
    `\\b(?:district|site),? ${CHANGE}\\b`,
    `(?:, |--| - )${CHANGE}$`,
    ' (?:amendment|addendum)$',
  ].join('|'),
  'i',
);
const DOCUMENTATION =
  /(?: ?(?:,|and|&|--) ?)?\b(?:additional|addl\.?|updated) documentation\b(?: [ivx\d]+\b)?(?: ?(?:,|and|&) )?/gi;
const OTHER_FILING = /\((?:name change|renam|supplement|correction|update)/i;

/** "(Additional Documentation)" describes the paperwork, not the place. */
export function withoutPaperwork(name) {
  const rest = name.replace(DOCUMENTATION, '');
  if (rest === name) return name;
  return rest
    .replace(/\( ?(?:\)+|$)|^([^(]*)\)$/g, '$1')
    .replace(/\( /, '(')
    .replace(/[ ,]+$/, '');
}

export const changesBoundary = (name) => BOUNDARY_CHANGE.test(name) || LEADING_CHANGE.test(name);
export const isPaperwork = (name) => withoutPaperwork(name) !== name || OTHER_FILING.test(name);

/** The name of the listing that an amendment changes. Any other name is its own. */
export function amendedName(name) {
  const plain = withoutPaperwork(name).replace(LEADING_CHANGE, '');
  const change = plain.match(BOUNDARY_CHANGE);
  if (!change) return plain;
  const kept = change[0].match(/^(?:district|site)/i)?.[0] ?? '';
  return (plain.slice(0, change.index) + kept).replace(/[ ,(-]+$/, '');
}
