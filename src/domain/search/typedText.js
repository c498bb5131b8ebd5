import { foldedWords } from './words.js';
import { articleIn } from '../place/wikipedia.js';

const SHORTEST_TEXT = 2;
// Longer than any name or address together with its town.
const LONGEST_TEXT = 400;
// Sets of words are kept as the bits of an integer. No name needs more to be told apart.
const MOST_WORDS = 24;

// The register is written in the Latin alphabet; folding would drop these words and keep the rest.
const OTHER_ALPHABETS = /[\u0370-\u1cff\u3040-\ud7ff]/;

// What a postal address has and the register's addresses lack.
const COUNTRY = /(?<=\d.*)[,\s]+(?:usa?|u\.s\.(?:a\.?)?|united states(?: of america)?)\s*$/i;
const ZIP_CODE =
  /(?<=, ?[a-z]{2})\s+\d{1,5}(?:-\d{0,4})?,?\s*$|(?<=[a-z]{2}\.?,?)(?<!\b(?:no|number)\.?)\s+\d{5}(?:-\d{4})?,?\s*$/i;
// What a map's card adds: a rating such as "4.7 (3,412)", a telephone number, opening hours.
const CARD_EXTRAS =
  /\s[0-5]\.\d\s*[★☆]*\s*\([\d,.]+k?\)|(?:\+1 )?\(?\b\d{3}\)?[ .-]\d{3}[.-]\d{4}\b|\b(?:opens?|closes) \d[\d:]* ?[ap]m\b/gi;
const UNIT =
  /(?<=\d.*[a-z].*)[,\s]+(?:(?:suite|ste|apt|unit|floor|fl|room|rm)\b\.?\s*#?(?:\d{1,4}[a-z]?|[a-z])\b|#\s*\d+[a-z]?(?=,)|\d+(?:st|nd|rd|th) fl(?:oor)?\b)/i;

const withoutPostalWords = (text) =>
  text.replace(CARD_EXTRAS, '').replace(COUNTRY, '').replace(ZIP_CODE, '').replace(UNIT, '');

/** Whether enough has been typed to search for. */
export const isLongEnough = (text) => text.trim().length >= SHORTEST_TEXT;

/** The folded words to search for; none if the text cannot match anything. */
export function typedWords(text) {
  if (text.length > LONGEST_TEXT || OTHER_ALPHABETS.test(text)) return [];
  const title = articleIn(text)
    ?.replace(/%27/g, '')
    .replace(/(?:%[\da-f]{2})+/gi, ' ');
  const bare = title ?? (/\d/.test(text) ? withoutPostalWords(text) : text);
  const words = foldedWords(bare).slice(0, MOST_WORDS);
  return words.join('').length < SHORTEST_TEXT ? [] : words;
}
