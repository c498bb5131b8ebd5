import { foldText } from '../../utils/fold.js';
import { distanceMeters } from '../../utils/geo.js';
import { readPlace, readRecord } from './libraryRecords.js';
import { compareNames } from './nameAgreement.js';

// Whether a record of the Library's shows a place, for the register's build and for live searches.
// Arguments named `listing` come from `readPlace`, and those named `entry` from `readRecord`.

/** How many of a place's surveys are kept, and asked for photographs. */
export const MOST_SURVEYS = 3;

const LEVELS = ['same', 'common', 'close', 'loose'];
export const EXACT = ['same', 'common'];
const CAMPUSES = ['college', 'university', 'park'];

// How far apart the two catalogs may put one thing: the weaker the name, the nearer it must be.
const REACH_METERS = { same: 3000, common: 500, close: 400, loose: 130 };
const DISTRICT_REACH_METERS = { ...REACH_METERS, same: 10_000, common: 1500 };

// The register withholds many such sites, including some inside places that it publishes.
const SENSITIVE =
  /restricted|archa?eolog|petroglyph|pictograph|rock ?shelter|\bmounds?\b|wreck|\bruins?\b/i;

/** The ways in which the names agree, best first, each `{ level, isWhole }`. */
export function nameAgreements(listing, entry) {
  const between = (names, others, isWhole, levels = LEVELS) =>
    names
      .flatMap((name) => others.map((other) => compareNames(name, other, listing.localWords)))
      .filter((level) => levels.includes(level))
      .map((level) => ({ level, isWhole }));
  const loosely = (agreements) => agreements.map((each) => ({ ...each, level: 'loose' }));
  const isUnparted = entry.parts.length === 0;
  // One building on a campus is not shown by the survey of another.
  const isOnCampus = !isUnparted && entry.head.types.some((type) => CAMPUSES.includes(type));
  const headLevels = isOnCampus && !listing.place.isDistrict ? EXACT : LEVELS;

  return [
    ...between(listing.names, [entry.head], isUnparted, headLevels),
    ...between(listing.names, entry.headWithPart, entry.parts.length === 1, [...EXACT, 'close']),
    ...between(listing.names, entry.parts.slice(0, 1), entry.parts.length === 1, EXACT),
    ...between(listing.names, entry.parts.slice(1), false, EXACT),
    ...between(listing.otherNames, [entry.head, ...entry.headWithPart], isUnparted, EXACT),
    ...loosely(between(listing.singleSurnames, [entry.head], isUnparted)),
    ...loosely(between(listing.names, entry.singleSurnames, isUnparted)),
  ].sort(byStrength);
}

/** Orders agreements: the surer name, then the whole place before a part of it. */
export const byStrength = (a, b) =>
  LEVELS.indexOf(a.level) - LEVELS.indexOf(b.level) || b.isWhole - a.isWhole;

// The Library's positions now and then lack a sign or are swapped. In every state and territory
// the latitude is the smaller number, so their sizes alone say where they are.
function metersApart(place, latlong) {
  const [a, b] = latlong.map(Math.abs);
  const unsigned = { lat: Math.abs(place.lat), lon: Math.abs(place.lon) };
  return distanceMeters(unsigned, { lat: Math.min(a, b), lon: Math.max(a, b) });
}

const reachOf = (place) => (place.isDistrict ? DISTRICT_REACH_METERS : REACH_METERS);

/** Whether a position of the Library's is near enough for any name to match. */
export const isWithinReach = (place, latlong) => metersApart(place, latlong) <= reachOf(place).same;

const sharesHouseNumber = (listing, entry) =>
  listing.houseNumbers.some((number) => entry.houseNumbers.includes(number));

const hasOtherHouseNumber = (listing, entry) =>
  listing.houseNumbers.length > 0 &&
  entry.houseNumbers.length > 0 &&
  !sharesHouseNumber(listing, entry);

const showsSensitiveSite = ({ place }, { record }) =>
  SENSITIVE.test(record.title) && !SENSITIVE.test(place.name);

/** The best agreement in name that the two positions bear out, or undefined. */
export function matchByPosition(listing, entry) {
  const meters = metersApart(listing.place, entry.record.latlong);
  const reach = reachOf(listing.place);
  if (showsSensitiveSite(listing, entry)) return undefined;
  const isNeighbour = !listing.place.isDistrict && hasOtherHouseNumber(listing, entry);
  return nameAgreements(listing, entry).find(
    ({ level }) => meters <= reach[level] && (level === 'same' || !isNeighbour),
  );
}

function isInSameTown({ place }, { record, segments }) {
  const townOf = (text) => foldText(text).replace(/^saint /, 'st ');
  const named = [...segments, ...record.location].map(townOf);
  const town =
    place.city && !place.isVicinity ? [place.city] : [place.city, `${place.county} County`];
  return (
    [place.state, place.stateCode].some((state) => named.includes(townOf(state))) &&
    town.some((name) => name && segments.map(townOf).includes(townOf(name)))
  );
}

/** With no position to go by, the house number must agree, or the name be the town's only one. */
function matchByAddress(listing, entry, hasNamesake) {
  if (!isInSameTown(listing, entry) || showsSensitiveSite(listing, entry)) return undefined;
  const [best] = nameAgreements(listing, entry);
  if (sharesHouseNumber(listing, entry)) return best;
  const isSure = best?.level === 'same' && !hasNamesake && !hasOtherHouseNumber(listing, entry);
  return isSure ? best : undefined;
}

/** Whether one of `names`, from `readName` and from the same area, could be taken for the place's. */
export function hasNamesakeAmong(place, names) {
  const listing = readPlace(place);
  return names.some((name) =>
    EXACT.includes(compareNames(listing.names[0], name, listing.localWords)),
  );
}

/**
 * Those hits of a search, each `{ title, location, notes, latlong? }`, that show a place, best first.
 * A loose name will not do here: only the build can see whether a neighbour has the better claim.
 */
export function recordsShowing(place, records, { hasNamesake }) {
  const listing = readPlace(place);
  const citation = new RegExp(`NRIS Number: ${place.refNumber}\\b`);
  const match = (record) => {
    const entry = readRecord(record);
    if (citation.test(record.notes.join()) && !showsSensitiveSite(listing, entry)) {
      return { level: 'same', isWhole: entry.parts.length === 0 };
    }
    return record.latlong && place.lat !== null
      ? matchByPosition(listing, entry)
      : matchByAddress(listing, entry, hasNamesake);
  };
  return records
    .map((record) => ({ record, ...match(record) }))
    .filter(({ level }) => level && level !== 'loose')
    .sort(byStrength)
    .map(({ record }) => record);
}
