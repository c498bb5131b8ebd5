import { foldText } from '../../src/utils/fold.js';
import {
  byStrength,
  EXACT,
  isWithinReach,
  matchByPosition,
  nameAgreements,
} from '../../src/domain/photos/libraryMatch.js';
import { readPlace, readRecord } from '../../src/domain/photos/libraryRecords.js';
import { tellingWordsOf } from '../../src/domain/photos/nameAgreement.js';
import { groupBy } from '../collections.js';

/** Gives `entriesFor(place)`: the surveys in its state that share a word with one of its names. */
function indexByWord(entries) {
  const states = new Map();
  for (const entry of entries) {
    const stateCode = entry.segments.at(-1);
    const index = states.get(stateCode) ?? states.set(stateCode, new Map()).get(stateCode);
    for (const word of new Set([entry.head, ...entry.parts].flatMap(({ marks }) => marks))) {
      (index.get(word) ?? index.set(word, []).get(word)).push(entry);
    }
  }
  return function entriesFor({ name, otherNames, stateCode }) {
    const found = new Set();
    for (const word of tellingWordsOf(`${name} ${otherNames ?? ''}`)) {
      states
        .get(stateCode)
        ?.get(word)
        ?.forEach((entry) => found.add(entry));
    }
    return [...found];
  };
}

/** A withheld site has no position to go by, so any agreement in name within its county counts. */
function surveysOfSite(site, entriesFor) {
  const listing = readPlace(site);
  const county = foldText(site.county ?? '');
  return entriesFor(site).filter(
    (entry) =>
      foldText(entry.segments.join()).includes(county) && nameAgreements(listing, entry).length > 0,
  );
}

function matchesOf(place, entries) {
  const near = entries.filter(({ record }) => isWithinReach(place, record.latlong));
  const listing = near.length > 0 && readPlace(place);
  return near
    .map((entry) => ({ place, entry, ...matchByPosition(listing, entry) }))
    .filter(({ level }) => level);
}

/** A survey that bears one building's very name is not also of a neighbour with a like name. */
function withoutNeighbours(matches) {
  const isExact = ({ level }) => EXACT.includes(level);
  const claimed = new Set(
    matches.filter((match) => isExact(match) && !match.place.isDistrict).map(({ entry }) => entry),
  );
  return matches.filter(
    (match) => isExact(match) || match.place.isDistrict || !claimed.has(match.entry),
  );
}

// The Library tends to number a site's main building before its outbuildings.
const bestFirst = (a, b) => byStrength(a, b) || (a.entry.record.id < b.entry.record.id ? -1 : 1);

/**
 * A Map from a place's id to the ids of the surveys that agree with it in name and position, best
 * first. A place that agrees only with surveys of a `withheld` site gets an empty list.
 */
export function matchSurveys({ surveys, places, withheld }) {
  const entriesFor = indexByWord(surveys.map(readRecord));
  const barred = new Set(withheld.flatMap((site) => surveysOfSite(site, entriesFor)));
  const matches = places
    .filter(({ lat }) => lat !== null)
    .flatMap((place) => matchesOf(place, entriesFor(place)));

  const byPlace = groupBy(withoutNeighbours(matches).sort(bestFirst), ({ place }) => place.id);
  const idsOf = (own) =>
    own.filter(({ entry }) => !barred.has(entry)).map(({ entry }) => entry.record.id);
  return new Map([...byPlace].map(([placeId, own]) => [placeId, idsOf(own)]));
}
