import { distanceMeters, outlineContains } from '../../src/utils/geo.js';
import { groupBy } from '../collections.js';
import { countyOutlinesOf } from '../geometry/countyOutlines.js';
import { SQUARE_METERS_PER_ACRE } from '../geometry/outlines.js';
import { metersOutside } from '../geometry/stateOutlines.js';
import { followsRoute } from './ground.js';

const METERS_FROM_COUNTY = 7500;
const METERS_FROM_TOWN = 15_000;
// For a route, for what stands offshore, and where the county is all there is to go by.
const LONG_METERS_FROM_COUNTY = 25_000;
// Places this close, filed under one county that neither is in, show that it has been divided since.
const METERS_IN_FORMER_COUNTY = 150_000;

const OFFSHORE = /\b(?:light|lighthouse|faro|island|shipwreck)\b/i;

function metersFromCounty(place, position) {
  const outlines = countyOutlinesOf(place);
  if (outlines.length === 0 || outlines.some((each) => outlineContains(each, position))) return 0;
  const ownWidth = Math.sqrt(place.acreage * SQUARE_METERS_PER_ACRE);
  return Math.min(...outlines.map((outline) => metersOutside(outline, position))) - ownWidth;
}

/** Whether a position is near enough to a place's county to need no other witness. */
export function isNearCounty(place, position) {
  const meters = metersFromCounty(place, position);
  if (meters <= METERS_FROM_COUNTY) return true;
  const mayReach = followsRoute(place) || place.kind === 'ship' || OFFSHORE.test(place.name);
  return mayReach && meters <= LONG_METERS_FROM_COUNTY;
}

const hasOtherWithin = (meters, place, others) =>
  others.some((other) => other !== place && distanceMeters(place, other) <= meters);

/** The places whose pin is far from both their county and their town's other places. */
export function findStrayPins(places) {
  const pinned = places.filter(({ lat }) => lat !== null);
  const suspects = new Set(pinned.filter((place) => !isNearCounty(place, place)));
  const townOf = ({ stateCode, city }) => `${stateCode} ${city}`;
  const witnesses = groupBy(
    pinned.filter((place) => place.city && !suspects.has(place)),
    townOf,
  );
  const countyOf = ({ stateCode, county }) => `${stateCode} ${county}`;
  const suspectsByCounty = groupBy(suspects, countyOf);

  return [...suspects].filter((place) => {
    const inTown = witnesses.get(townOf(place));
    if (inTown) return !hasOtherWithin(METERS_FROM_TOWN, place, inTown);
    return (
      metersFromCounty(place, place) > LONG_METERS_FROM_COUNTY &&
      !hasOtherWithin(METERS_IN_FORMER_COUNTY, place, suspectsByCounty.get(countyOf(place)))
    );
  });
}
