import { localityText } from './evidence.js';
import { QUALITY } from './meanings.js';
import { itemsOf } from '../place/placeText.js';
import { foldedWords, formsOf, storedWords } from './words.js';

const BETWEEN_WORDS = /([\s\-–—,;:/()"“”]+)/;

/** The meanings of the typed words that some stored words bear out. */
const meaningsAmong = ({ meanings }, words) =>
  meanings.filter((meaning) => meaning.words.every((word) => words.includes(word)));

/** A text as `{ text, isMatch }` pieces, and the `span` of typed words that it accounts for. */
function mark(query, text) {
  const parts = text
    .split(BETWEEN_WORDS)
    .filter(Boolean)
    .map((piece) => ({
      piece,
      words: [...storedWords(piece), ...foldedWords(piece).flatMap(formsOf)],
    }));
  const found = meaningsAmong(
    query,
    parts.flatMap(({ words }) => words),
  ).filter(({ quality, corrects }) => corrects || quality > QUALITY.loose);
  const matched = found.flatMap(({ words }) => words);
  let span = found.reduce((bits, meaning) => bits | meaning.span, 0);

  const pieces = [];
  for (const { piece, words } of parts) {
    const isBegun = words.some((word) => word.startsWith(query.open.text));
    if (isBegun) span |= query.open.meanings[0].span;
    const isMatch = isBegun || words.some((word) => matched.includes(word));
    // Neighbouring matches are highlighted as one.
    if (isMatch && pieces.length > 1 && pieces.at(-1).text === ' ') {
      pieces.pop();
      pieces.at(-1).text += ' ';
    }
    if (pieces.at(-1)?.isMatch === isMatch) pieces.at(-1).text += piece;
    else pieces.push({ text: piece, isMatch });
  }
  return { pieces, span };
}

/**
 * Why a place was found, as pieces to highlight: its `name`, and its `otherName` or `address`
 * where that holds a typed word which the name does not.
 */
export function explainMatch(place, query) {
  if (!query) return { name: [{ text: place.name, isMatch: false }] };
  const name = mark(query, place.name);
  const countIn = (span) =>
    query.terms.filter(({ index, isOptional }) => !isOptional && span & (1 << index)).length;
  if (countIn(~name.span) === 0) return { name: name.pieces };

  const [best] = [
    ...[place.otherNames, place.aliases].flatMap(itemsOf).map((text) => ['otherName', text]),
    ...(place.address ? [['address', place.address]] : []),
  ]
    .map(([field, text]) => ({ field, ...mark(query, text) }))
    .filter(({ span }) => countIn(span & ~name.span) > 0)
    .sort((a, b) => countIn(b.span) - countIn(a.span));
  return { name: name.pieces, ...(best && { [best.field]: best.pieces }) };
}

/**
 * How the best place departs from what was typed: the text with its slips `corrected` (else null),
 * the words that were `setAside`, and whether it `isClose` only.
 */
export function departuresOf({ query, best, respelled }) {
  if (respelled) return { corrected: respelled, setAside: [], isClose: false };
  if (!best || best.isExact) return { corrected: null, setAside: [], isClose: false };
  const { name, otherNames, address, architect, about } = best.place;
  const texts = [name, otherNames, address, architect, about, localityText(query, best.place)];
  const words = texts.join(' ').split(/[ |]/);
  const found = meaningsAmong(query, words).sort((a, b) => b.quality - a.quality);
  const isAside = ({ index }) => best.setAside & (1 << index);
  const spelled = query.terms.map(
    (term) =>
      (!isAside(term) && found.find(({ span }) => span & (1 << term.index))?.corrects) || term.text,
  );
  const isCorrected = spelled.some((word, index) => word !== query.typed[index]);
  return {
    corrected: isCorrected ? spelled.join(' ') : null,
    setAside: query.terms.filter(isAside).map(({ text }) => text),
    isClose: !isCorrected || best.setAside > 0,
  };
}
