import {
  beginningWith,
  containing,
  eitherOf,
  equalTo,
  inCountyBefore,
  KEYS,
  locatedIn,
  namedWithOnly,
  splitOffLocality,
} from './matches.js';
import { finished, keyStarts, wholeKeys } from './query.js';
import { FIELD } from './terms.js';
import { withEndings } from './vocabulary.js';

// Shorter text runs together too easily: "john s" is not the start of "Johnson".
const SHORTEST_RESPACED = 7;

const COUNTY_WORDS = ['county', 'parish', 'borough'];

const { name, address, locality } = FIELD;

function once(compute) {
  let value;
  return () => (value ??= compute());
}

/** What the tiers need to know about a query. Each part is worked out when it is first needed. */
function describe(register, typedWords, ranking, typedLength) {
  const words = once(() => withEndings(register, typedWords));
  // One look everywhere usually shows that the narrower word tiers have nothing to add.
  const anywhere = once(() => ranking.watch(containing(words(), [name, address, locality])));
  return {
    ranking,
    typedLength,
    typedWords,
    words,
    keys: once(() => wholeKeys(finished(typedWords))),
    starts: once(() => keyStarts(typedWords)),
    splits: once(() => splitOffLocality(register, typedWords)),
    hasMoreByWords: () => anywhere()(),
  };
}

function wholeName({ ranking, keys, typedLength }) {
  const matches = equalTo(keys(), KEYS.names);
  if (ranking.isByDistance) ranking.add(matches);
  else ranking.addEquals(matches, typedLength);
}

/** With a position, distance decides among all the names that begin with the words. */
function wholeOrStartOfName(query) {
  const { ranking, keys, starts } = query;
  const beginning = beginningWith(starts(), KEYS.ownNames);
  if (ranking.isByDistance) return ranking.add(eitherOf(equalTo(keys(), KEYS.names), beginning));
  wholeName(query);
  return ranking.add(beginning);
}

const respacedStart =
  (sources) =>
  ({ ranking, starts }) => {
    if (starts()[0][0].length < SHORTEST_RESPACED) return;
    ranking.add(beginningWith(starts(), sources, { anySpacing: true }));
  };

const wholeAddress = ({ ranking, keys }) => ranking.add(equalTo(keys(), KEYS.addresses));
const startOfAddress = ({ ranking, starts }) =>
  ranking.add(beginningWith(starts(), KEYS.addresses));

const withLocality =
  ({ isAddress }) =>
  ({ ranking, splits }) => {
    for (const split of splits().filter((each) => each.isAddress === isAddress)) {
      // "Town Hall MA" means Massachusetts before it means Madison.
      ranking.add(locatedIn(finished(split.locality), split.within));
      if (split.locality.some(({ isOpen }) => isOpen)) {
        ranking.add(locatedIn(split.locality, split.within));
      }
    }
  };

const wordsIn =
  (...fields) =>
  ({ ranking, words, hasMoreByWords }) => {
    if (hasMoreByWords()) ranking.add(containing(words(), fields));
  };

function reorderedName({ ranking, words, hasMoreByWords }) {
  if (!ranking.isByDistance && hasMoreByWords()) ranking.add(namedWithOnly(finished(words())));
}

const namesACounty = ({ text, forms, isOpen }) =>
  COUNTY_WORDS.some(
    (word) => forms.includes(word) || (isOpen && text.length > 1 && word.startsWith(text)),
  );

/** A county counts only where it is called one: many share a name with a town somewhere else. */
function wordsInCounty({ ranking, typedWords, words }) {
  typedWords.forEach((word, index) => {
    if (index > 0 && namesACounty(word)) ranking.add(inCountyBefore(words(), index));
  });
}

const nameWithLocality = withLocality({ isAddress: false });
const addressWithLocality = withLocality({ isAddress: true });

/** The ways to match, best first. The less sure the words are, the better the match must be. */
export const TIERS = {
  all: [
    wholeOrStartOfName,
    nameWithLocality,
    reorderedName,
    wordsIn(name),
    respacedStart(KEYS.names),
    wholeAddress,
    startOfAddress,
    wordsIn(address),
    wordsIn(name, locality),
    addressWithLocality,
    wordsIn(name, address, locality),
    wordsInCounty,
  ],
  partOfName: [wholeOrStartOfName, wordsIn(name)],
  startOfName: [wholeOrStartOfName],
  wholeName: [wholeName],
  whole: [wholeName, nameWithLocality, wholeAddress, addressWithLocality],
};

/** Adds the places that match the words to a ranking, until it is full. */
export function collect(register, ranking, { words, tiers, typedLength = 0 }) {
  const query = describe(register, words, ranking, typedLength);
  for (const tier of tiers) {
    if (ranking.isFull()) return;
    tier(query);
  }
}
