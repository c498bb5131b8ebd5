import { namesIn } from './names.js';
import { isDeed, isMisprintOf, stemOf } from './words.js';

// In words: "designed in May 1880 by", and "by the local architect Pell".
const REACH = 4;
const ENDS_DOERS = ['for', 'to'];

/** The words after a deed's "by", or null if it has none. */
function byPhraseOf(rest) {
  const by = rest.slice(0, REACH).findIndex(({ key }) => key === 'by');
  if (by < 0) return null;
  // A second "by" belongs to another deed, unless it reads "by Pell and by Crane".
  const endsDoers = ({ key }, index) =>
    ENDS_DOERS.includes(key) || (key === 'by' && rest[index - 1].key !== 'and');
  const end = rest.findIndex((word, index) => index > by && endsDoers(word, index));
  return rest.slice(by + 1, end < 0 ? undefined : end);
}

/**
 * Each deed in some words, with the name that stands as its `doer`, if one does. Other doers may be
 * among the words on that `side` of it, as in "Pell, Crane and Lind" or "Pell of Dayton".
 */
function deedsIn(words) {
  const names = namesIn(words);
  const namesAmong = (some) =>
    names.filter((name) => some.some(({ start }) => start === name.at(-1).start));
  return words.flatMap((deed, index) => {
    if (!isDeed(deed)) return [];
    const isInSentence = ({ sentence }) => sentence === deed.sentence;
    const byPhrase = byPhraseOf(words.slice(index + 1).filter(isInSentence));
    const side = byPhrase ?? words.slice(0, index).filter(isInSentence);
    const adjoining = byPhrase?.slice(0, REACH) ?? (deed.gap.trim() ? [] : side.slice(-1));
    const [doer] = namesAmong(adjoining);
    return { stem: stemOf(deed), doer, side, names: namesAmong(side).flat() };
  });
}

const isAmong = (names, words) =>
  names.some(({ key }) => words.some((one) => one.key === key || isMisprintOf(one.key, key)));

/** Whether a claim gives one person a deed that its quotes give only to others. */
export function miscredits(claimWords, quotes) {
  const recorded = quotes.flatMap(({ inFull }) => deedsIn(inFull));
  return deedsIn(claimWords).some(({ stem, doer, names }) => {
    const same = recorded.filter((deed) => deed.stem === stem);
    return doer && same.length > 0 && same.every((deed) => deed.doer && !isAmong(names, deed.side));
  });
}
