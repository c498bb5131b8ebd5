const ACCENTS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['`´‘’ʻʼʽ′]/g;
const SEPARATORS = /[^a-z0-9]+/g;

/** Lower-case words with no accents, apostrophes or punctuation, joined by single spaces. */
export function foldText(text) {
  return text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .replace(ACCENTS, '')
    .toLowerCase()
    .replaceAll('&', ' and ')
    .replace(SEPARATORS, ' ')
    .trim();
}
