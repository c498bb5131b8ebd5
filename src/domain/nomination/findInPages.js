import { foldText } from '../../utils/fold.js';

const SHORTEST_QUERY = 2;
const LONGEST_QUERY = 600;
const LETTERS = 'a-z0-9\\u00c0-\\u017f';

/** For each plain letter, its accented forms. */
const ACCENTED = {};
for (let code = 0xc0; code <= 0x17f; code += 1) {
  const letter = String.fromCharCode(code);
  const plain = foldText(letter);
  ACCENTED[plain] = (ACCENTED[plain] ?? '') + letter;
}

/** The query's letters from the start of a word, with any spacing or punctuation between them. */
function toPattern(query) {
  const letters = [...foldText(query.replaceAll('&', '')).replaceAll(' ', '')];
  if (letters.length < SHORTEST_QUERY) return null;
  const body = letters
    .slice(0, LONGEST_QUERY)
    .map((letter) => `[${letter}${ACCENTED[letter] ?? ''}]`)
    .join(`[^${LETTERS}]*`);
  return new RegExp(`(?<![${LETTERS}])${body}`, 'gi');
}

/** Every match as `{ page, offset, end }`, in reading order; null for a query too short to seek. */
export function findInPages(pages, query) {
  const pattern = toPattern(query);
  if (!pattern) return null;
  return pages.flatMap(({ number, text }) =>
    Array.from(text.matchAll(pattern), (match) => ({
      page: number,
      offset: match.index,
      end: match.index + match[0].length,
    })),
  );
}
