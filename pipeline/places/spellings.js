import { groupBy } from '../collections.js';

const SMALL_WORDS = /(?<= )(?:And|Of|The|On|In|De|Del)(?= )/g;

export const withSmallWordsLow = (text) => text.replace(SMALL_WORDS, (word) => word.toLowerCase());

/** Text typed wholly in one case, with its words capitalised. Mixed case is left as it is. */
export function inTitleCase(text) {
  if (text !== text.toUpperCase() && text !== text.toLowerCase()) return text;
  return withSmallWordsLow(
    text.toLowerCase().replace(/(?<![\p{L}\d'’])\p{L}/gu, (letter) => letter.toUpperCase()),
  );
}

const hasAccent = (text) => /[^ -~]/.test(text);
const lengthOf = (text) => text.replaceAll(' ', '').length;
// "La Harpe" is likelier than "Laharpe".
const capitalsIn = (text) => text.match(/[A-Z][a-z]/g)?.length ?? 0;
const hasRemark = (text) => text.includes('(');

/**
 * Maps each spelling in `counts` to the one chosen for all that share its key: the commonest, except
 * that accents were more likely lost than added, and a remark in brackets is no part of a name.
 */
export function chooseSpellings(counts, keyOf) {
  const bestFirst = (a, b) =>
    hasRemark(a) - hasRemark(b) ||
    hasAccent(b) - hasAccent(a) ||
    counts.get(b) - counts.get(a) ||
    lengthOf(a) - lengthOf(b) ||
    capitalsIn(b) - capitalsIn(a) ||
    (a < b ? -1 : 1);
  const groups = groupBy([...counts.keys()].sort(bestFirst), keyOf);
  return new Map([...groups.values()].flatMap((group) => group.map((each) => [each, group[0]])));
}
