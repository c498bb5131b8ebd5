import { ABROAD } from './wordKinds.js';
import { hasDigit } from './words.js';

const SHORTEST = 3;
const LONGEST = 24;
// By the typed word's length. Almost any short word is one slip from some other.
const QUALITY_BY_LENGTH = [0, 0, 0, 0.45, 0.6, 0.72, 0.78];
const RARE_USES = 5;
const COMMON_USES = 20;
const EVERYDAY_USES = 200;
const MOST_SUSPECTS = 2;

const mayBeSlip = (word) =>
  word.length >= SHORTEST && word.length <= LONGEST && !hasDigit(word) && !ABROAD.has(word);

/** Whether a term is rare enough to be a mistake. One that common words begin with is unfinished. */
export const isDoubtful = ({ ownUses, isOptional, mayGoOn }) =>
  ownUses < COMMON_USES && !isOptional && !mayGoOn;

/** The terms most likely to be slips: those that no place has, or else the rarest. */
export function suspectsAmong(terms) {
  const possible = terms
    .filter(({ text, isOptional, mayGoOn }) => !isOptional && !mayGoOn && mayBeSlip(text))
    .sort((a, b) => a.ownUses - b.ownUses);
  const doubtful = possible.filter(isDoubtful);
  // In a short search a common word is meant: "winter palace" is no slip.
  if (doubtful.length > 0 || terms.length <= 2) return doubtful.slice(0, MOST_SUSPECTS);
  return possible.slice(0, 1).filter(({ ownUses }) => ownUses < EVERYDAY_USES);
}

/** A wilder guess needs a long word, or other words to bear it out. */
export const mayBeTwoSlips = (typed, index) => typed[index].length >= (typed.length > 1 ? 6 : 8);

export const mayBeUnfinishedSlip = (typed, index) =>
  index === typed.length - 1 &&
  index > 0 &&
  typed[index].length >= 5 &&
  typed.join('').length >= 12;

/** How sure it is that a word which `uses` places have was typed in mistake for another. */
export function slipQuality(word, meant, { uses, isGuess }) {
  // People seldom get a first letter wrong.
  const byLength =
    (QUALITY_BY_LENGTH[word.length] ?? QUALITY_BY_LENGTH.at(-1)) * (word[0] === meant[0] ? 1 : 0.8);
  if (isGuess) return byLength * 0.75;
  if (uses === 0) return byLength;
  return byLength * (uses <= RARE_USES ? 0.92 : 0.7);
}

/** The typed words with each likely slip put right, by the commonest word that it may be. */
export function respelled({ terms }) {
  return terms.map(({ text, ownUses, meanings }) => {
    const likely = meanings.filter(({ corrects, uses }) => corrects && uses > ownUses * RARE_USES);
    const [best] = likely.sort((a, b) => b.quality - a.quality || b.uses - a.uses);
    return ownUses <= RARE_USES && best ? best.corrects : text;
  });
}

/** What a word becomes with one letter dropped or swapped, and the gaps that one may fill. */
export function slipsIn(word, positions = word.length) {
  const gaps = [];
  const rearranged = [];
  for (let index = 0; index < positions; index += 1) {
    const head = word.slice(0, index);
    const tail = word.slice(index + 1);
    gaps.push([head, word[index] + tail], [head, tail]);
    rearranged.push(head + tail, head + tail.slice(0, 1) + word[index] + tail.slice(1));
  }
  return { gaps, rearranged };
}
