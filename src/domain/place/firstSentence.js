import { wordSet } from '../../utils/wordTables.js';
import { ABBREVIATIONS } from '../words/abbreviations.js';

const POSSIBLE_END = /(\S*?)([.!?])["”’)]*(?=\s+["“(]?[\p{Lu}\d])/gu;
const INITIALS = /^(?:\p{L}\.)*\p{L}$/u;
const OTHER_SHORT_FORMS = wordSet(
  'mr mrs ms dra messrs hon prof sen sgt adm brig inc nos ca vs mfg',
);
// After "Main St." or "D.C.", only the subject again, or a word like these, shows a new sentence.
const OPENS_SENTENCE =
  /^\s+(?:The|It|Its|This|These|They|There|He|She|His|Her|In|On|At|As|An?|Built|Designed|Completed|Constructed|Located|Originally)\s/;
// A bracket that is never closed must not swallow the whole text.
const CLOSES_BRACKET = /^(?:[^()]|\([^()]*\))*\)/;

function isShortForm(word) {
  const bare = word.replace(/^.*[("“/–-]/, '').toLowerCase();
  return INITIALS.test(bare) || ABBREVIATIONS.has(bare) || OTHER_SHORT_FORMS.has(bare);
}

/** A text up to its first full stop that does not merely close an initial or an abbreviation. */
export function firstSentence(text) {
  const subject = ` ${text.split(' ', 2).join(' ')} `;
  for (const { 0: ending, 1: word, 2: mark, index } of text.matchAll(POSSIBLE_END)) {
    const end = index + ending.length;
    const sentence = text.slice(0, end);
    const rest = text.slice(end);
    const isInBrackets = /\([^)]*$/.test(sentence) && CLOSES_BRACKET.test(rest);
    const mayGoOn = mark !== '.' || isShortForm(word);
    const opensAnother = OPENS_SENTENCE.test(rest) || rest.startsWith(subject);
    if (!isInBrackets && (!mayGoOn || opensAnother)) return sentence.trim();
  }
  return text.trim();
}
