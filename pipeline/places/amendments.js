const BOUNDARY_CHANGE =
  /\bboundary (?:increase|decrease|revision|expansion|adjustment|extension|change|amendment)|\((?:[^()]* )?(?:amendment|amended|increase|decrease|extension|addendum)\b|\b(?:district|site),? (?:extension|increase|amendment|addendum)\b/i;
const DOCUMENTATION =
  /(?: ?(?:,|and|&|--) ?)?\b(?:additional|addl\.?|updated) documentation\b(?: [ivx\d]+\b)?(?: ?(?:,|and|&) )?/gi;

/** "(Additional Documentation)" describes the paperwork, not the place. */
export function withoutPaperwork(name) {
  const rest = name.replace(DOCUMENTATION, '');
  if (rest === name) return name;
  return rest
    .replace(/\( ?(?:\)+|$)|^([^(]*)\)$/g, '$1')
    .replace(/\( /, '(')
    .replace(/[ ,]+$/, '');
}

export const changesBoundary = (name) => BOUNDARY_CHANGE.test(name);
export const isPaperwork = (name) => withoutPaperwork(name) !== name;
export const isAmendment = (name) => changesBoundary(name) || isPaperwork(name);

/** The name of the listing that an amendment changes. Any other name is its own. */
export function amendedName(name) {
  const plain = withoutPaperwork(name);
  const change = plain.match(BOUNDARY_CHANGE);
  if (!change) return plain;
  const kept = change[0].match(/^(?:district|site)/i)?.[0] ?? '';
  return (plain.slice(0, change.index) + kept).replace(/[ ,(-]+$/, '');
}
