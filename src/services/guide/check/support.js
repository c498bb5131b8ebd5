import { HEDGES, NEGATIONS } from '../../../data/englishWords.js';
import { isYear, numbersIn } from './numbers.js';
import { isContentWord, stemOf } from './words.js';

// How far from a quote, in words, its claim may reach for a number or for its subject.
const NEARBY = 30;
const LEAST_OVERLAP = 0.5;
const NEGATION_REACH = 5;
const ASIDE_OPENERS = ['who', 'which', 'such'];

const surroundings = ({ before, words, after }) => [
  ...before.slice(-NEARBY),
  ...words,
  ...after.slice(0, NEARBY),
];

/** A quote with the start of its sentence, where a "not" or a "perhaps" may have been left behind. */
function withLeadIn({ before, words }, reach) {
  const leadIn = before.slice(-reach).filter(({ sentence }) => sentence === words[0].sentence);
  return [...leadIn, ...words];
}

const stemsOf = (words) => new Set(words.filter(isContentWord).map(stemOf));

/** A source's stems, with its hyphenated words also read as one: "lime-stone" may end a line. */
function sourceStemsOf(words) {
  const mended = words.flatMap(({ key, gap }, index) =>
    index > 0 && gap.startsWith('-') ? [{ key: words[index - 1].key + key }] : [],
  );
  return stemsOf([...words, ...mended]);
}

/**
 * Each number must be quoted. One that only stands nearby will do, unless it has taken the place of
 * a quoted one: passages are full of years, and the wrong one is often close at hand.
 */
export function hasItsNumbers(claimWords, quotes, identityWords) {
  const claimed = numbersIn(claimWords);
  const quoted = quotes.flatMap(({ words }) => numbersIn(words));
  const unused = quoted.filter((number) => !claimed.includes(number));
  const nearby = quotes.flatMap((quote) => numbersIn(surroundings(quote)));
  const inAddress = numbersIn(identityWords).filter((number) => !isYear(number));
  const isItsDecade = (number) =>
    claimWords.some(
      ({ key }, index) => key === 's' && claimWords[index - 1]?.key === `${number}`,
    ) && quoted.some((year) => isYear(year) && year - (year % 10) === number);
  return claimed.every(
    (number) =>
      quoted.includes(number) ||
      isItsDecade(number) ||
      inAddress.includes(number) ||
      (nearby.includes(number) && !unused.some((other) => isYear(other) === isYear(number))),
  );
}

/** Whether the quotes are about what the claim says, apart from naming the same place. */
export function isOnSubject(claimWords, quotes, identityWords) {
  const identity = stemsOf(identityWords);
  const all = [...stemsOf(claimWords)];
  const beyondName = all.filter((stem) => !identity.has(stem));
  const stems = beyondName.length > 0 ? beyondName : all;
  const quoted = sourceStemsOf(quotes.flatMap(({ words }) => words));
  const nearby = sourceStemsOf(quotes.flatMap(surroundings));
  return (
    stems.some((stem) => quoted.has(stem)) &&
    stems.filter((stem) => nearby.has(stem)).length >= stems.length * LEAST_OVERLAP
  );
}

// "No. 13" and "not only" deny nothing.
const isDenial = ({ key }, index, words) =>
  NEGATIONS.has(key) && !/^(?:\d|only$)/.test(words[index + 1]?.key);

/** The stem of the word that each denial bears on: "design" in "was not designed by". */
const deniedStems = (words) =>
  words.flatMap((word, index) => {
    if (!isDenial(word, index, words)) return [];
    const denied = words.slice(index + 1, index + NEGATION_REACH).find(isContentWord);
    return denied ? [stemOf(denied)] : [];
  });

/** Whether `denier` denies something that `other` states with no denial of any kind. */
function deniesWhatIsStated(denier, other) {
  const stated = stemsOf(other);
  return !other.some(isDenial) && deniedStems(denier).some((stem) => stated.has(stem));
}

export function contradicts(claimWords, quotes) {
  const quoted = quotes.flatMap((quote) => withLeadIn(quote, NEGATION_REACH));
  return deniesWhatIsStated(quoted, claimWords) || deniesWhatIsStated(claimWords, quoted);
}

// With a capital, "May" is the month.
const isHedge = ({ raw, key }) => HEDGES.has(key) && raw !== 'May' && raw !== 'MAY';

/** In "he may have asked Ward, who bought the land", the purchase is not in doubt. */
const isAside = ({ before, words }) =>
  [...before.slice(-2), ...words.slice(0, 2)].some(
    ({ key, gap }) => gap.includes(',') && ASIDE_OPENERS.includes(key),
  );

/** Whether the claim is sure of something that its source only supposes. */
export const overstates = (claimWords, quotes) =>
  !claimWords.some(isHedge) &&
  quotes.some((quote) => (isAside(quote) ? quote.words : withLeadIn(quote, NEARBY)).some(isHedge));
