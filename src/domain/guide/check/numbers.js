import { MULTIPLIERS, NUMBER_WORDS } from '../englishWords.js';

// "One of the finest" and "a second reason" count nothing.
const SELDOM_COUNTS = ['one', 'first', 'second'];
const UNITS = /^(?:stor(?:y|ey|ies)|floors?|rooms?|bays?|acres?|miles?|years?|century|world)$/;
const DASH = /^\s*[-–/]\s*$/;

export const isYear = (value) => Number.isInteger(value) && value >= 1000 && value <= 2100;

const digitsOf = ({ raw }) => (/^\d/.test(raw) ? Number(raw.replaceAll(',', '')) : undefined);

/** Whether `value` goes on with the number before it, as in "sixty-three" and "two hundred ten". */
const continues = (total, value) =>
  (total >= 20 && total % 10 === 0 && value < 10) || (total >= 100 && total % 100 === 0);

/**
 * The numbers in some words, whether in digits or spelled out, each as `{ value, sentence }` with
 * the `previous` word and the `next` few. "1932-33" gives both years.
 */
export function numbersIn(words) {
  const numbers = [];
  let isOpen = false;
  words.forEach((word, index) => {
    const last = isOpen && !/[,.;]/.test(word.gap) ? numbers.at(-1) : undefined;
    const digits = digitsOf(word);
    const spelled = NUMBER_WORDS.get(word.key);
    const multiplier = MULTIPLIERS.get(word.key);
    const previous = words[index - 1];
    const add = (value) =>
      numbers.push({
        value,
        sentence: word.sentence,
        previous,
        next: words.slice(index + 1, index + 3),
      });
    isOpen = true;

    if (digits !== undefined) {
      const endsRange = isYear(last?.value) && word.raw.length === 2 && DASH.test(word.gap);
      add(endsRange ? last.value - (last.value % 100) + digits : digits);
    } else if (multiplier) {
      if (last) last.value *= multiplier;
      else add(multiplier);
    } else if (spelled && continues(last?.value, spelled) && !isYear(digitsOf(previous))) {
      last.value += spelled;
    } else if (
      spelled &&
      (!SELDOM_COUNTS.includes(word.key) || UNITS.test(words[index + 1]?.key))
    ) {
      add(spelled);
    } else {
      isOpen = false;
    }
  });
  return numbers;
}
