const NOT_PLAIN = /[^ -~]/;
const ACCENTS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['`´‘’‛ʻʼʽʹʾʿ′]/g;
const SEPARATORS = /[^a-z0-9]+/g;

// Letters that Unicode does not take apart into a plain letter and an accent.
const LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(LETTERS).join('')}]`, 'g');

const withoutAccents = (text) =>
  text
    .normalize('NFKD')
    .replace(ACCENTS, '')
    .toLowerCase()
    .replace(SPECIAL_LETTERS, (letter) => LETTERS[letter]);

/** Lower-case words with no accents, apostrophes or punctuation, joined by single spaces. */
export function foldText(text) {
  const bare = text.replace(APOSTROPHES, '');
  return (NOT_PLAIN.test(bare) ? withoutAccents(bare) : bare.toLowerCase())
    .replaceAll('&', ' and ')
    .replace(SEPARATORS, ' ')
    .trim();
}
