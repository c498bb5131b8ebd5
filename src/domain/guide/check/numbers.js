import { CARDINALS, ORDINALS } from '../../words/numbers.js';

const NUMBER_WORDS = new Map([
  ...[CARDINALS, ORDINALS].flatMap((words) => words.map((word, index) => [word, index + 1])),
  ['dozen', 12],
]);
const MULTIPLIERS = new Map(
  Object.entries({ hundred: 100, thousand: 1e3, million: 1e6, billion: 1e9 }),
);

// "One of the finest" and "a second reason" count nothing.
const SELDOM_COUNTS = ['one', 'first', 'second'];
const UNITS = /^(?:stor(?:y|ey|ies)|floors?|rooms?|bays?|acres?|miles?|years?|century|world)$/;
const DASH = /^\s*[-–/]\s*$/;

export const isYear = (value) => Number.isInteger(value) && value >= 1000 && value <= 2100;

const digitsOf = ({ raw }) => (/^\d/.test(raw) ? Number(raw.replaceAll(',', '')) : undefined);

/** Whether `value` goes on with the number before it, as in "sixty-three" and "two hundred ten". */
const continues = (total, value) =>
  (total >= 20 && total % 10 === 0 && value < 10) || (total >= 100 && total % 100 === 0);

/** The numbers in some words, whether in digits or spelled out. "1932-33" gives both years. */
export function numbersIn(words) {
  const numbers = [];
  let isOpen = false;
  words.forEach((word, index) => {
    const last = isOpen && !/[,.;]/.test(word.gap) ? numbers.at(-1) : undefined;
    const digits = digitsOf(word);
    const spelled = NUMBER_WORDS.get(word.key);
    const multiplier = MULTIPLIERS.get(word.key);
    isOpen = true;

    if (digits !== undefined) {
      const endsRange = isYear(last) && word.raw.length === 2 && DASH.test(word.gap);
      numbers.push(endsRange ? last - (last % 100) + digits : digits);
    } else if (multiplier) {
      numbers.push(last ? numbers.pop() * multiplier : multiplier);
    } else if (spelled && continues(last, spelled) && !isYear(digitsOf(words[index - 1]))) {
      numbers.push(numbers.pop() + spelled);
    } else if (
      spelled &&
      (!SELDOM_COUNTS.includes(word.key) || UNITS.test(words[index + 1]?.key))
    ) {
      numbers.push(spelled);
    } else {
      isOpen = false;
    }
  });
  return numbers;
}

/** The decades that some words name: "the 1870s" gives 1870. */
export const decadesIn = (words) =>
  words
    .filter((_, index) => words[index + 1]?.key === 's')
    .map(digitsOf)
    .filter(isYear);

/** Whether each number in a claim is among the `known`, a decade standing for any year in it. */
export function hasOnlyNumbers(words, known) {
  const decades = decadesIn(words);
  return numbersIn(words).every((value) =>
    known.some((other) => value === (decades.includes(value) ? other - (other % 10) : other)),
  );
}
