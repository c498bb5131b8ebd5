import { spelledOut } from '../../src/domain/words/abbreviations.js';
import { foldText } from '../../src/utils/fold.js';
import { wordSet } from '../../src/utils/wordTables.js';
import { memoize } from '../collections.js';
import { amendedName } from '../places/amendments.js';
import { ownNamesIn } from '../places/crossReferences.js';
import { showName } from '../places/names.js';

const GENERIC_WORDS = wordSet(
  'the site district historic historical archeological national landmark',
);

const inOneSpelling = memoize((word) => spelledOut(word).replace(/(?<=[a-z]{3})s$/, ''));

/** The words of any text, each in one spelling: "Mt. Oak Mounds" and "Mount Oak Mound" agree. */
export const comparableWords = (text) =>
  foldText(text).split(' ').filter(Boolean).map(inOneSpelling);

/** The words of a listing's name, less its remarks and any that mark it as an amendment. */
export const nameWords = (name) =>
  comparableWords(showName(amendedName(name) || name).replace(/[([].*/, ''));

/** The words that tell a listing from others. */
export const tellingWords = (name) => nameWords(name).filter((word) => !GENERIC_WORDS.has(word));

/** The telling words of a row's name, and of each of its other names. */
export const namesOf = ({ name, otherNames = '' }) =>
  [name, ...ownNamesIn(otherNames)].map(tellingWords).filter((words) => words.length > 0);

/** A row's other names and those in its name's brackets, each as its telling words run together. */
export const aliasesOf = ({ name, otherNames }) =>
  [...(name.match(/(?<=[([])[^()[\]]+/g) ?? []), ...ownNamesIn(otherNames)]
    .map((alias) => tellingWords(alias).join(''))
    .filter(Boolean);

export const holdsPhrase = (words, phrase) =>
  ` ${words.join(' ')} `.includes(` ${phrase.join(' ')} `);
