import { groupBy } from '../collections.js';
import { mergeCounties } from './counties.js';
import { describePlace } from './describe.js';
import { addDistinctions } from './distinctions.js';
import { selectListings } from './listings.js';
import { locate } from './locate.js';
import { learnGivenNames } from './personNames.js';
import { findStrayPins, isNearCounty } from './strayPins.js';
import { toSummary } from './summaries.js';
import { mergeTerms } from './terms.js';
import { mergeTowns } from './towns.js';
import { findWithheld } from '../withheld/findWithheld.js';

const CONCEALED = { address: null, gap: 'concealed' };
const ITS_COUNTY = { isNear: isNearCounty, gap: 'outsideCounty' };

const byRank = (a, b) =>
  b.isLandmark - a.isLandmark || a.name.length - b.name.length || (a.id < b.id ? -1 : 1);

/**
 * Joins what `readSource` read into places, in rank order. `reasons` holds, for each reason to
 * leave a listing out, one entry a listing.
 */
export function assemblePlaces({ rows, features, details, summaries }) {
  const withheld = findWithheld({ rows, features, details });
  const { listings, reasons } = selectListings(rows, withheld.ids);
  const context = { withheld, isGivenName: learnGivenNames(rows) };
  const featuresById = groupBy(features, ({ id }) => id);
  const detailsById = groupBy(details, ({ id }) => id);
  const summariesById = groupBy(
    summaries.filter(({ text }) => text),
    ({ id }) => id,
  );
  const geometriesOf = ({ id }) => (featuresById.get(id) ?? []).map(({ geometry }) => geometry);

  const places = listings.map((listing) => {
    const own = featuresById.get(listing.id) ?? [];
    const place = describePlace(listing, own, detailsById.get(listing.id)?.[0], context);
    if (withheld.revealingIds.has(place.id)) return Object.assign(place, CONCEALED);
    const summary = summariesById.get(place.id)?.[0];
    if (summary && !withheld.mentions.isInProse(place, `${summary.text} ${summary.link}`)) {
      place.summary = toSummary(summary);
    }
    return Object.assign(place, locate(place, geometriesOf(place)));
  });
  mergeCounties(places);
  mergeTowns(places);
  for (const place of findStrayPins(places)) {
    Object.assign(place, locate(place, geometriesOf(place), ITS_COUNTY));
  }
  mergeTerms(places, 'architect');
  mergeTerms(places, 'style');
  addDistinctions(places);
  places.sort(byRank).forEach((place, index) => (place.rank = index + 1));
  return { places, reasons, withheldRows: withheld.rows };
}
