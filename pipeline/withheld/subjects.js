import { foldText } from '../../src/utils/fold.js';
import { amendedName } from '../places/amendments.js';
import { ownNamesIn } from '../places/crossReferences.js';
import { showName } from '../places/names.js';

const GENERIC_WORDS =
  /\b(?:the|sites?|district|historic(?:al)?|archa?eological|national|landmark)\b/g;

/** The words that tell a listing from others, less any that mark it as an amendment. */
function tellingWords(name) {
  const folded = foldText(showName(amendedName(name) || name).replace(/\(.*/, ''));
  return folded.replace(GENERIC_WORDS, '').split(' ').filter(Boolean);
}

/** The same for a listing and for an amendment under its name. */
export const subjectOf = ({ name }) => tellingWords(name).sort().join(' ');

/** The telling words of a row's name, and of each of its other names. */
export const namesOf = (row) =>
  [row.name, ...ownNamesIn(row.otherNames)].map(tellingWords).filter((words) => words.length > 0);
