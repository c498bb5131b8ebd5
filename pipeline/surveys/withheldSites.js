import { hasNamesakeAmong } from '../../src/domain/photos/libraryMatch.js';
import { readName } from '../../src/domain/photos/nameAgreement.js';
import { groupBy } from '../collections.js';
import { amendedName } from '../places/amendments.js';
import { ownNamesIn } from '../places/crossReferences.js';
import { showName } from '../places/names.js';
import { toStateCode } from '../places/stateCodes.js';

/** The names of the withheld sites, to keep their surveys out. They are never written. */
export const withheldSites = (rows) =>
  rows.map(({ name, otherNames, state, county }) => ({
    name: showName(amendedName(name) || name),
    otherNames: ownNamesIn(otherNames).join('; '),
    stateCode: toStateCode(state),
    county: county.split(/[,;]/)[0],
  }));

/** The places for which a search of the Library, by name, could turn up a withheld site. */
export function placesLikeWithheld(places, withheld) {
  const countyOf = ({ stateCode, county }) => `${stateCode} ${county?.toLowerCase()}`;
  const namesByCounty = new Map(
    [...groupBy(withheld, countyOf)].map(([county, sites]) => [
      county,
      sites.map(({ name }) => readName(name)),
    ]),
  );
  return places.filter((place) => {
    const names = namesByCounty.get(countyOf(place));
    return place.gap === 'concealed' || (names && hasNamesakeAmong(place, names));
  });
}
