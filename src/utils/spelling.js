import { distance } from 'fastest-levenshtein';

const sortedLetters = (text) => [...text].sort().join('');

/**
 * Whether two words differ by one wrong, missing or added letter or, with `swaps`, by two that have
 * changed places. Words under `shortest` letters never do, as most are one slip from another word.
 */
export function areOneSlipApart(a, b, { shortest, swaps = false }) {
  if (Math.min(a.length, b.length) < shortest || Math.abs(a.length - b.length) > 1) return false;
  const edits = distance(a, b);
  return edits === 1 || (swaps && edits === 2 && sortedLetters(a) === sortedLetters(b));
}
