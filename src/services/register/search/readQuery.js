import { phrasesAmong } from './phrases.js';
import {
  knownAmong,
  MOST_ENDINGS,
  wordsBeginning,
  wordsBegunWithSlip,
  wordsOneSlipFrom,
  wordsTwoSlipsFrom,
} from './vocabulary.js';
import { meaningsOf, QUALITY, spanOf, splitsOf } from '../../../domain/search/meanings.js';
import { makeQuery } from '../../../domain/search/query.js';
import {
  isDoubtful,
  mayBeTwoSlips,
  mayBeUnfinishedSlip,
  slipQuality,
  suspectsAmong,
} from '../../../domain/search/slips.js';
import { formsOf } from '../../../domain/search/words.js';

/** Starts up to this long have an FTS prefix index. */
export const LONGEST_INDEXED_START = 3;
const MANY_USES = 1000;
const FEW_ENDINGS = 3;

const PLACE_COUNT = 'SELECT max(rank) AS count FROM Place';

/** Those of the meanings whose words the register has, with what it knows of them. */
function known(register, meanings) {
  if (meanings.length === 0) return [];
  const words = [];
  for (const meaning of meanings) words.push(...meaning.words);
  const entries = knownAmong(register, words);
  return meanings.filter((meaning) => {
    if (!meaning.words.every((word) => entries.has(word))) return false;
    const own = meaning.words.map((word) => entries.get(word));
    meaning.uses = Math.min(...own.map((entry) => entry[1]));
    meaning.fieldsOf = own.map((entry) => entry[2]);
    meaning.first = Math.log2(meaning.span & -meaning.span);
    meaning.last = 31 - Math.clz32(meaning.span);
    return true;
  });
}

/**
 * How the last word may go on. FTS has an index of short starts, but reads all 25,000 houses to
 * answer "hous*", whereas it can skip through the places of `endings` that are listed.
 */
function completionOf(register, start) {
  const entries = wordsBeginning(register, start);
  const isEvery = entries.length <= MOST_ENDINGS;
  const uses = entries.reduce((sum, entry) => sum + entry[1], 0);
  const most = start.length > LONGEST_INDEXED_START ? MOST_ENDINGS : FEW_ENDINGS;
  if (entries.length > most)
    return { uses: isEvery ? uses : Math.max(uses, MANY_USES), starts: [start], endings: [] };
  const endings = entries.map(([word, , fields]) => ({
    words: [word],
    fieldsOf: [fields],
    quality: QUALITY.begun,
  }));
  return { uses, starts: [], endings };
}

/** The typed words as a query, with every spelling and synonym of them that the register has. */
export function readQuery(register, typed) {
  const meanings = known(register, meaningsOf(typed));
  return makeQuery({
    typed,
    meanings,
    completion: completionOf(register, typed.at(-1)),
    phrases: phrasesAmong(register, typed),
    placeCount: register.get(PLACE_COUNT).count,
  });
}

/** What one typed word may be a slip for. Wilder guesses are only for a word that no place has. */
function correctionsOf(register, { text, index, ownUses: uses }, typed) {
  const asMeanings = (words, isGuess) =>
    words.flatMap((corrects) => {
      const quality = slipQuality(text, corrects, { uses, isGuess });
      return formsOf(corrects).map((form) => ({
        span: spanOf(index),
        words: [form],
        quality,
        corrects,
      }));
    });
  const slips = asMeanings(wordsOneSlipFrom(register, text), false);
  if (uses > 0) return slips;
  return slips.concat(
    asMeanings(mayBeTwoSlips(typed, index) ? wordsTwoSlipsFrom(register, text) : [], true),
    asMeanings(mayBeUnfinishedSlip(typed, index) ? wordsBegunWithSlip(register, text) : [], true),
  );
}

function extended(register, query, meanings) {
  const added = known(register, meanings);
  return added.length === 0
    ? query
    : makeQuery({ ...query, meanings: query.meanings.concat(added) });
}

const splitsAmong = (terms) =>
  terms.filter(isDoubtful).flatMap(({ text, index }) => splitsOf(text, index));

/** The query with each rare word also read as two run together. */
export const withSplits = (register, query) => extended(register, query, splitsAmong(query.terms));

/** The same, with the rarest words also read as slips. */
export const withCorrections = (register, query) =>
  extended(register, query, [
    ...splitsAmong(query.terms),
    ...suspectsAmong(query.terms).flatMap((term) => correctionsOf(register, term, query.typed)),
  ]);
