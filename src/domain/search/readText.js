import { QUALITY } from './meanings.js';
import { FORMAL_WORDS } from './wordKinds.js';

// This is the hot path of a keystroke on a phone with no JIT, hence the plain loops.

const FORMAL_WEIGHT = 0.15;

function hasAll(words, at, { words: wanted, isRun }) {
  if (isRun) return words[at + 1] === wanted[1];
  for (let index = 1; index < wanted.length; index += 1) {
    if (!words.includes(wanted[index])) return false;
  }
  return true;
}

/**
 * What one text says for the typed words, or null if nothing: the quality of each (`qualities`),
 * the share of the text that they cover, how many of its first words they are (`lead`), and
 * whether they come in its order.
 */
export function readText(query, text) {
  const { byWord, open } = query;
  const words = text.split(' ');
  let qualities = null;
  let later = null;
  let covered = 0;
  let length = 0;
  let lead = 0;
  let lastSpan = 0;
  let isInOrder = true;
  let isCovered = true;

  for (let at = 0; at < words.length; at += 1) {
    const word = words[at];
    let meanings = byWord.get(word);
    if (meanings === undefined && word.startsWith(open.text)) meanings = open.meanings;
    let best = later !== null && later.includes(word) ? QUALITY.variant : 0;
    let span = 0;
    for (let each = 0; meanings !== undefined && each < meanings.length; each += 1) {
      const meaning = meanings[each];
      if (meaning.words.length > 1) {
        if (!hasAll(words, at, meaning)) continue;
        later = meaning.words.concat(later ?? []);
      }
      qualities ??= query.noQualities.slice();
      for (let index = meaning.first; index <= meaning.last; index += 1) {
        if (meaning.quality > qualities[index]) qualities[index] = meaning.quality;
      }
      if (meaning.quality > best) best = meaning.quality;
      span |= meaning.span;
    }
    const weight = word.length === 1 || FORMAL_WORDS.has(word) ? FORMAL_WEIGHT : 1;
    length += weight;
    covered += best >= QUALITY.finished ? weight : weight * best;
    if (best === 0) isCovered = false;
    if (isCovered && best >= QUALITY.variant) lead += 1;
    if (span > 0 && span < lastSpan) isInOrder = false;
    if (span > 0) lastSpan = span & -span;
  }
  return qualities && { qualities, coverage: covered / length, lead, isCovered, isInOrder };
}
