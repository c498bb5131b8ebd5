import { wordList } from '../../utils/wordTables.js';

const TENS = wordList('twenty thirty forty fifty sixty seventy eighty ninety');
const UNITS = wordList('one two three four five six seven eight nine');
const TEENS = wordList(
  'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen',
);
const UNIT_ORDINALS = wordList('first second third fourth fifth sixth seventh eighth ninth');

/** One to ninety-nine, each as one word. */
export const CARDINALS = [
  ...UNITS,
  ...TEENS,
  ...TENS.flatMap((ten) => [ten, ...UNITS.map((unit) => ten + unit)]),
];

/** First to ninety-ninth, each as one word. */
export const ORDINALS = [
  ...UNIT_ORDINALS,
  ...TEENS.map((teen) => `${teen.replace(/ve$/, 'f')}th`),
  ...TENS.flatMap((ten) => [ten.replace(/y$/, 'ieth'), ...UNIT_ORDINALS.map((unit) => ten + unit)]),
];

/** The two halves of a number such as "forty second" or "twenty one". */
export const SPACED_NUMBER = new RegExp(
  `\\b(${TENS.join('|')}) (${[...UNIT_ORDINALS, ...UNITS].join('|')})\\b`,
  'g',
);

/** A number up to twenty as an ordinal in words and in figures, and as a word: "third 3rd three". */
export function spellingsOfNumber(number) {
  const ordinal = ORDINALS[number - 1];
  return [ordinal, number + ordinal.slice(-2), CARDINALS[number - 1]];
}
