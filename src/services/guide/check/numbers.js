import { MULTIPLIERS, NUMBER_WORDS } from '../../../data/englishWords.js';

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
    const count = numbers.length;
    isOpen = true;

    if (digits !== undefined) {
      const endsRange = isYear(last) && word.raw.length === 2 && DASH.test(word.gap);
      numbers.push(endsRange ? last - (last % 100) + digits : digits);
    } else if (multiplier) {
      if (last === undefined) numbers.push(multiplier);
      else numbers[count - 1] = last * multiplier;
    } else if (spelled && continues(last, spelled) && !isYear(digitsOf(words[index - 1]))) {
      numbers[count - 1] += spelled;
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
