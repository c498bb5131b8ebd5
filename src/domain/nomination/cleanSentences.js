import { wordList } from '../../utils/wordTables.js';
import { firstSentence } from '../place/firstSentence.js';

// What scanners make of the commonest words. None is a word that a nomination would use.
const MISREADINGS = wordList(`tbe tlie thc tho tne lhe ihe fhe rhe fche th aud anc ana arid nnd ot
  oi ol tor lor fcr witb witli wbich whicb wliich wos vas wras trom frorn bouse tbat tbis liis
  bnilt buiit bullt ln io lo`);

const NOISE = [
  /[^\p{L}\d\s.,;:'"‘’“”()[\]&$%#/½¼¾°?!–—-]/u,
  // Digits among letters, but not "19th" or "1920s".
  /\p{Ll}(?<![ k]m)\d|\b[IlO]\d\d|\d(?!(?:st|nd|rd|th|d|s)\b)\p{L}(?:\p{L}|\d)|\b\d{3}[lIOoSB]\b|\d[&$%#?!]\d/u,
  // A capital inside a word, but not in a name such as McKim or DuPont.
  /\b\p{Ll}{2,}\p{Lu}|\p{Ll}\p{Lu}(?!\p{Ll})|\p{Lu}{3}\p{Ll}{2}/u,
  /[a-z]{2}[.,;:!?$%#][a-z]|[.,;:] ?[,;:](?<!\.[,;:])|\s[.;:?!]\s|(?<!\.)\.\.(?!\.)|[#$%]\p{L}/u,
  // Stray letters, words with no vowel, and words run together.
  /\s[b-z] |\s(?!ft|sq|vs|st|mph|km|lbs)[b-df-hj-np-tv-xz]{2,}[\s,]|([a-z])\1\1|[a-z]{21}/,
  new RegExp(`\\s(?:${MISREADINGS.join('|')})[\\s,]|^T(?:be|lie|hc|ne|ho) `),
  /N[PF]S Form|OMB No|continuation sheet|Name of Property|County and State|\bPage \d/i,
];

// What a scan or a word processor leaves at the start of a paragraph: a subheading, a running head.
const LABEL = /^(?:summary|introduction|overview)(?: paragraph| statement)?\W+(?=\p{Lu})/iu;
const OPENER =
  /(?<!\b(?:of|and|s)) (?=(?:The|This|Built|Constructed|Erected|Completed|Located|In (?:the|\d+,?)) [A-Za-z])/;
const RUNNING_TEXT = /^The |\b(?!of|and|number|sheet|page)[a-z]{2}| O[nf]$/;
const FOOTNOTE =
  /(?<=(?:[a-z]{3}|\d{4}|\))[.,;]["”]?)(?:\d{1,2}|[¹²³⁰-⁹^*]+| \d{1,2}(?= (?:The|It|In|This) ))(?= |$)/g;
const WHOLE_SENTENCE = /^["“]?(?:\p{Lu}|\d+\w* \p{Lu}).*[.!?]["”’)]*$/u;

function withoutLabel(text) {
  const start = text.search(OPENER);
  const before = text.slice(0, start);
  const isLabel = start > 0 && !RUNNING_TEXT.test(before);
  return isLabel ? text.slice(start + 1) : text.replace(LABEL, '');
}

const hasPaired = (text, open, close) => text.split(open).length === text.split(close).length;

const isClean = (sentence) =>
  WHOLE_SENTENCE.test(sentence) &&
  hasPaired(sentence, '(', ')') &&
  hasPaired(sentence, '[', ']') &&
  !NOISE.some((noise) => noise.test(sentence));

/**
 * A paragraph's first sentences, up to `length` characters, stopping before the first that is cut
 * off or shows scanning noise. The first may be half as long again. Empty if it is not clean.
 */
export function cleanSentences(paragraph, length) {
  const text = withoutLabel(paragraph.replace(FOOTNOTE, ''));
  let taken = '';
  while (taken.length < text.length) {
    const sentence = firstSentence(text.slice(taken.length).trimStart());
    const longer = taken ? `${taken} ${sentence}` : sentence;
    if (!isClean(sentence) || longer.length > (taken ? length : length * 1.5)) break;
    taken = longer;
  }
  return taken;
}
