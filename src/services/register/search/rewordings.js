import { openWord, replaced, wholeWord } from './query.js';
import { TIERS } from './tiers.js';
import { beginsAWord, COMMON_WORD_USES, knownAmong, usesOf } from './vocabulary.js';
import { formsOf, hasDigit, isInitial } from '../../../domain/search/words.js';

// Each generator here yields rounds of repairs, as `repairsOf` does.

const SHORTEST_HALF = 2;
const PLURAL = /^[a-z]{3,}s$/;
const WHERE = ['in', 'near'];

const singularsOf = (text) =>
  PLURAL.test(text) ? [text.slice(0, -1), text.slice(0, -2), text.replace(/ies$/, 'y')] : [];

/** "Lighthouses in Maine" asks for each lighthouse there. */
export function* describeAKind(register, words) {
  const uses = (text) => usesOf(register, text);
  const isLink = ({ text }, index) => index > 0 && index < words.length - 1 && WHERE.includes(text);
  const plain = words
    .filter((word, index) => !isLink(word, index))
    .map((word) => {
      const singular = singularsOf(word.text).find((text) => uses(text) > uses(word.text));
      if (!singular || uses(singular) < COMMON_WORD_USES) return word;
      return { ...word, forms: formsOf(singular), corrections: [singular], isOpen: false };
    });
  if (words.some((word) => !plain.includes(word))) yield [{ words: plain, tiers: TIERS.all }];
}

function halvesOf({ text }) {
  const halves = [];
  for (let cut = 1; cut <= text.length - SHORTEST_HALF; cut += 1) {
    const [head, tail] = [text.slice(0, cut), text.slice(cut)];
    const cutsNumber = hasDigit(text[cut - 1]) && hasDigit(text[cut]);
    if (!cutsNumber && !isInitial(head)) halves.push([head, tail]);
  }
  return halves;
}

/** Two neighbours as one word, or one word as two. An unknown word has to be one of them. */
export function* respace(register, words, unknown) {
  const explainsUnknown = (...changed) => unknown.every((word) => changed.includes(word));
  const halves = words.map((word) => (explainsUnknown(word) ? halvesOf(word) : []));
  const pairs = words.slice(1).map((word, index) => words[index].text + word.text);
  const known = knownAmong(register, [...halves.flat(2), ...pairs]);

  const joins = pairs.flatMap((text, index) => {
    const [first, second] = words.slice(index);
    const joinsNumbers = hasDigit(first.text) && hasDigit(second.text);
    if (joinsNumbers || !explainsUnknown(first, second)) return [];
    if (second.isOpen ? !beginsAWord(register, text) : !known.has(text)) return [];
    return [replaced(words, index, second.isOpen ? openWord(text) : wholeWord(text), 2)];
  });
  const splits = words.flatMap(({ text }, index) => {
    const forms = halves[index]
      .filter((pair) => pair.every((half) => known.has(half)))
      .flatMap(([head, tail]) =>
        formsOf(head).flatMap((first) => formsOf(tail).map((second) => `${first} ${second}`)),
      );
    return forms.length > 0 ? [replaced(words, index, { text, forms, isOpen: false })] : [];
  });
  yield [...joins, ...splits].map((respaced) => ({ words: respaced, tiers: TIERS.all }));
}
