import { itemsOf } from '../../../domain/place/placeText.js';
import { formsOf, isFiller, wordsOf } from '../../../domain/search/words.js';

const BETWEEN_WORDS = /([\s\-–—,;:/()"“”]+)/;
const SHORTEST_PART = 3;
const MOST_CORRECTIONS = 3;

const overlap = (forms, others) => forms.some((form) => others.includes(form));

function isMatch(shown, { text, forms, isOpen }) {
  if (shown === text || (isOpen && shown.startsWith(text))) return true;
  const meanings = formsOf(shown);
  return forms.some((form) => overlap(form.split(' '), meanings));
}

/** Whether typed words run together into `shown`, or an unmatched one begins or ends with it. */
function isRespaced(shown, words, matched) {
  if (shown.length < SHORTEST_PART) return false;
  return words.some(
    (word, index) =>
      (words[index + 1] && shown.startsWith(word.text + words[index + 1].text)) ||
      (!matched.has(word) &&
        word.text.length >= shown.length + SHORTEST_PART &&
        (word.text.startsWith(shown) || word.text.endsWith(shown))),
  );
}

/** A text as `{ text, isMatch }` pieces, and the typed words that it accounts for. */
function mark(text, words) {
  const compared = text
    .split(BETWEEN_WORDS)
    .filter(Boolean)
    .map((piece) => {
      const parts = wordsOf(piece);
      const joined = parts.join('');
      const shown = [...parts, joined].filter(Boolean);
      const hits = words.filter((word) => shown.some((each) => isMatch(each, word)));
      return { piece, joined, hits };
    });
  const matched = new Set(compared.flatMap(({ hits }) => hits));
  const pieces = [];
  for (const { piece, joined, hits } of compared) {
    const isHit = hits.length > 0 || isRespaced(joined, words, matched);
    // Neighbouring matches are highlighted as one.
    if (isHit && pieces[pieces.length - 1]?.text === ' ' && pieces.length > 1) {
      const space = pieces.pop();
      pieces[pieces.length - 1].text += space.text;
    }
    const previous = pieces[pieces.length - 1];
    if (previous?.isMatch === isHit) previous.text += piece;
    else pieces.push({ text: piece, isMatch: isHit });
  }
  return { pieces, matched };
}

/**
 * Why a place was found, as pieces to highlight: its `name`, and its `otherName` or `address`
 * where that holds a typed word which the name does not.
 */
export function explainMatch(place, readings) {
  const words = readings.flat();
  const name = mark(place.name, words);
  const missing = words.filter((word) => !name.matched.has(word) && !isFiller(word.text));
  const countMissing = ({ matched }) => missing.filter((word) => matched.has(word)).length;

  const [best] = [
    ...itemsOf(place.otherNames).map((text) => ({ field: 'otherName', text })),
    ...(place.address ? [{ field: 'address', text: place.address }] : []),
  ]
    .map(({ field, text }) => ({ field, ...mark(missing.length > 0 ? text : '', words) }))
    .filter(countMissing)
    .sort((a, b) => countMissing(b) - countMissing(a));
  return { name: name.pieces, ...(best && { [best.field]: best.pieces }) };
}

/** What was searched for in place of a slip, likeliest first; empty if nothing was corrected. */
export function correctedTexts({ places, readings }) {
  const corrected = readings.filter((words) => words.some((word) => word.corrections));
  const texts = new Set();
  for (const { name, otherNames, address, city, state } of corrected.length > 0 ? places : []) {
    const meanings = wordsOf([name, otherNames, address, city, state].join(' ')).flatMap(formsOf);
    const isShown = (word) => overlap(formsOf(word), meanings);
    for (const words of corrected) {
      const spelled = words.map(({ text, corrections }) =>
        corrections ? corrections.find(isShown) : text,
      );
      if (spelled.every(Boolean)) texts.add(spelled.join(' '));
    }
    if (texts.size >= MOST_CORRECTIONS) break;
  }
  return [...texts];
}
