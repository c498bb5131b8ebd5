import { foldText } from '../../utils/fold.js';
import { hasNamesakeAmong } from '../../domain/photos/libraryMatch.js';
import { readName, tellingWordsOf } from '../../domain/photos/nameAgreement.js';

/**
 * The Library's ids of the surveys that were matched to a place when the register was built, best
 * first; or null where the Library must be searched. An empty list means that a search could turn
 * up a withheld site.
 */
export function surveyIdsOf(register, { refNumber }) {
  const row = register.get('SELECT surveyIds FROM PlaceSurvey WHERE placeId = ?', [refNumber]);
  return row && JSON.parse(row.surveyIds);
}

/** The longest word that is matched just as it is spelt: what a namesake is sure to contain. */
function keywordOf(name) {
  const spellings = foldText(name);
  const [longest = ''] = tellingWordsOf(name)
    .filter((word) => spellings.includes(word))
    .sort((a, b) => b.length - a.length);
  return longest;
}

export function hasNamesakeInTown(register, place) {
  const others = register.all(
    `SELECT name FROM Place
     WHERE stateCode = ? AND city = ? AND id != ? AND (name = ? OR name LIKE ?)
       AND name NOT LIKE '%(Boundary %'`,
    [place.stateCode, place.city, place.refNumber, place.name, `%${keywordOf(place.name)}%`],
  );
  return hasNamesakeAmong(
    place,
    others.map(({ name }) => readName(name)),
  );
}
