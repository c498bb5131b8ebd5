/** Which text of a place a row of SearchKey was made from. */
export const SOURCE = { name: 0, otherName: 1, address: 2 };

/** Sorts after every character of a key or a word, so `start + END` closes a range. */
export const END = '{';

// Breaks further along than this would not fit an exact integer, and are not compared.
const LAST_BREAK = 46;

/**
 * Words as one `key` with no spaces, so that "Falling Water" and "Fallingwater" are equal, and
 * `breaks`, with a bit set for each position in the key at which a word ends.
 */
export function keyOf(words) {
  let key = '';
  let breaks = 0;
  for (const word of words) {
    // "1 23" is not "12 3".
    key += word < 'a' && key !== '' && key[key.length - 1] < 'a' ? `_${word}` : word;
    if (key.length <= LAST_BREAK) breaks += 2 ** key.length;
  }
  return { key, breaks };
}

/** The bits of `breaks` that lie before a position. */
export const breaksBefore = (position) => 2 ** Math.min(position, LAST_BREAK + 1) - 1;
