import { isYear, numbersIn } from './numbers.js';
import { stemsOf } from './words.js';

const ROUGHLY = /^(?:c|ca|circa|about|around|approximately|roughly|nearly|almost|some)$/;
const WRONG_SIDES = { before: ['in', 'after'], after: ['in', 'before', 'by'] };

const keysOf = (words) => words.map(({ key }) => key);
const isCapitalised = ({ raw }) => /^[^a-z]/.test(raw);
const isOnSubject = (number) => number.isOnSubject;
const isSameKind = (one, other) => isYear(one.value) === isYear(other.value);

/** The number in "40 River Street" or "Station No. 13" is the place's own, and needs no quote. */
const isInNameOrAddress = ({ value, previous, next }, identityWords) =>
  numbersIn(identityWords).some(
    (own) =>
      own.value === value &&
      ((previous && own.previous?.key === previous.key) ||
        keysOf(own.next).some((key) => keysOf(next.filter(isCapitalised)).includes(key))),
  );

const isDecadeOf = ({ value, next }, year) =>
  next[0]?.key === 's' && isYear(year.value) && year.value - (year.value % 10) === value;

/** The numbers in one reach of the quotes, each knowing if its sentence bears on the claim. */
function numbersWithin(reach, quotes, claimWords) {
  const subject = stemsOf(claimWords.filter(({ key }) => !/^\d/.test(key)));
  return quotes.flatMap((quote) =>
    numbersIn(quote[reach]).map((number) => {
      const sentence = quote.nearby.filter((word) => word.sentence === number.sentence);
      return { ...number, isOnSubject: [...stemsOf(sentence)].some((stem) => subject.has(stem)) };
    }),
  );
}

function standingOf(figure, claimed, { quoted, inFull, nearby }) {
  if (quoted.some((year) => isDecadeOf(figure, year))) return 'proven';
  const sameIn = (numbers) => numbers.filter(({ value }) => value === figure.value);
  const rivalsIn = (numbers) =>
    numbers.filter(
      (other) => isSameKind(other, figure) && !claimed.some(({ value }) => value === other.value),
    );

  // Passages are full of years, and the wrong one is often close at hand.
  const found = sameIn(inFull);
  if (found.length === 0) {
    return sameIn(nearby).length > 0 && rivalsIn(inFull).length === 0 ? 'loose' : 'wrong';
  }
  if (sameIn(quoted).length === 0 && rivalsIn(quoted).length > 0) return 'wrong';
  if (!found.some(isOnSubject)) {
    if (rivalsIn(quoted).some(isOnSubject)) return 'wrong';
    if (rivalsIn(nearby).some(isOnSubject)) return 'loose';
  }

  const lead = figure.previous?.key;
  const leads = found.map(({ previous }) => previous?.key);
  if (isYear(figure.value) && leads.every((own) => WRONG_SIDES[own]?.includes(lead)))
    return 'wrong';
  const isGuess = isYear(figure.value) && leads.every((own) => ROUGHLY.test(own));
  return isGuess && !ROUGHLY.test(lead) ? 'loose' : 'proven';
}

/**
 * How each of a claim's numbers stands: 'proven' by the quotes' sentences; 'loose', if taken from a
 * sentence nearby or made exact; or 'wrong'.
 */
export function checkFigures(claimWords, quotes, identityWords) {
  const claimed = numbersIn(claimWords);
  if (claimed.length === 0) return [];
  const [quoted, inFull, nearby] = ['words', 'inFull', 'nearby'].map((reach) =>
    numbersWithin(reach, quotes, claimWords),
  );
  return claimed
    .filter((figure) => !isInNameOrAddress(figure, identityWords))
    .map((figure) => standingOf(figure, claimed, { quoted, inFull, nearby }));
}
