import { groupBy } from '../collections.js';
import { findWithheld } from '../withheld/findWithheld.js';
import { addOptional } from './addOptional.js';
import { mergeCounties } from './counties.js';
import { describePlace } from './describe.js';
import { addDistinctions } from './distinctions.js';
import { selectListings } from './listings.js';
import { locate } from './locate.js';
import { learnGivenNames } from './personNames.js';
import { findStrayPins, isNearCounty } from './strayPins.js';
import { mergeTerms } from './terms.js';
import { mergeTowns } from './towns.js';

const CONCEALED = { address: null, gap: 'concealed' };
const ITS_COUNTY = { isNear: isNearCounty, gap: 'outsideCounty' };

const byRank = (a, b) =>
  b.isLandmark - a.isLandmark || a.name.length - b.name.length || (a.id < b.id ? -1 : 1);

/**
 * Joins what `readSource` read into places, in rank order. `reasons` holds, for each reason to
 * leave a listing out, one entry a listing.
 */
export function assemblePlaces({ rows, features, details, summaries, gathered }) {
  const withheld = findWithheld({ rows, features, details, summaries, gathered });
  const { listings, reasons } = selectListings(rows, withheld.ids);
  const context = { withheld, isGivenName: learnGivenNames(rows) };
  const featuresById = groupBy(features, ({ id }) => id);
  const geometriesOf = ({ id }) => (featuresById.get(id) ?? []).map(({ geometry }) => geometry);

  const places = listings.map((listing) => {
    const { id } = listing;
    const place = describePlace(listing, featuresById.get(id) ?? [], context);
    if (withheld.revealingIds.has(id)) return Object.assign(place, CONCEALED);
    return Object.assign(place, locate(place, geometriesOf(place)));
  });
  const unusedSummaries = addOptional(places, { details, summaries, gathered }, withheld);
  mergeCounties(places);
  mergeTowns(places);
  for (const place of findStrayPins(places)) {
    Object.assign(place, locate(place, geometriesOf(place), ITS_COUNTY));
  }
  mergeTerms(places, 'architect');
  mergeTerms(places, 'style');
  addDistinctions(places);
  places.sort(byRank).forEach((place, index) => (place.rank = index + 1));
  return { places, reasons, unusedSummaries, withheldRows: withheld.rows };
}
