import { QUALITY } from './meanings.js';
import { readText } from './readText.js';
import { COUNTY_WORDS } from './wordKinds.js';
import { storedWords } from './words.js';
import { STATE_NAMES } from '../../data/states.js';
import { distanceMeters } from '../../utils/geo.js';

/** How far a word counts, by where the place has it. */
export const WORTH = {
  name: 1,
  otherName: 0.98,
  address: 0.95,
  locality: 0.95,
  nearby: 0.9,
  architect: 0.85,
  /** In a name or address other than the one that matches best. */
  aside: 0.8,
  about: 0.6,
};

// No town's name is used from further off than this.
const MOST_DEGREES_AWAY = 2;
// A town counts in full within half its reach, and not at all beyond one and a half times it.
const FADES_AT = 1.5;

const localityTexts = new Map();

/** A place's town, state and, where one is asked for, county, as stored words. */
export function localityText({ namesCounty }, { city, county, stateCode }) {
  const counted = (namesCounty && county) || '';
  const key = `${stateCode}${city},${counted}`;
  let text = localityTexts.get(key);
  if (text === undefined) {
    const words = [...storedWords(`${city} ${STATE_NAMES[stateCode]}`), stateCode.toLowerCase()];
    if (counted) words.push(...storedWords(county), ...COUNTY_WORDS);
    localityTexts.set(key, (text = words.join(' ')));
  }
  return text;
}

/** How far a typed town or area accounts for a place, from 1 down with distance. */
function nearnessTo(region, place) {
  if (region.stateCode === place.stateCode && region.members?.includes(`"${place.county}"`))
    return 1;
  if (place.lat === null || Math.abs(region.lat - place.lat) > MOST_DEGREES_AWAY) return 0;
  if (Math.abs(region.lon - place.lon) > MOST_DEGREES_AWAY * 2) return 0;
  return Math.min(1, FADES_AT - distanceMeters(region, place) / region.reachMeters);
}

function raise(qualities, reading, worth) {
  if (reading === null) return;
  for (let index = 0; index < qualities.length; index += 1) {
    const quality = reading.qualities[index] * worth;
    if (quality > qualities[index]) qualities[index] = quality;
  }
}

/** The least quality among the words that a place needs to have. */
export function leastOf({ needed }, qualities) {
  let least = 1;
  for (let at = 0; at < needed.length; at += 1) {
    if (qualities[needed[at].index] < least) least = qualities[needed[at].index];
  }
  return least;
}

/** Reads a name or address into `readings`, keeping the one that matches best at their head. */
function readInto(readings, query, text, worth) {
  const reading = readText(query, text);
  if (reading === null) return;
  let weight = 0;
  for (let index = 0; index < query.terms.length; index += 1) {
    weight += query.terms[index].weight * reading.qualities[index];
  }
  reading.worth = worth;
  reading.share = weight / query.weight;
  reading.merit = worth * reading.share * (1 + reading.coverage);
  if (readings.length > 0 && reading.merit > readings[0].merit) readings.unshift(reading);
  else readings.push(reading);
}

function addSurroundings(query, place, readings, qualities) {
  for (let at = 1; at < readings.length; at += 1) {
    // A word of a street's name is a coincidence unless a street was asked for.
    const isChance = readings[at].worth === WORTH.address && !query.namesAddress;
    raise(qualities, readings[at], isChance ? WORTH.about : WORTH.aside);
  }
  raise(qualities, readText(query, localityText(query, place)), WORTH.locality);
  if (place.architect) raise(qualities, readText(query, place.architect), WORTH.architect);
  if (place.about) raise(qualities, readText(query, place.about), WORTH.about);
  for (let at = 0; at < query.regions.length; at += 1) {
    const region = query.regions[at];
    if (qualities[region.first] >= WORTH.aside && qualities[region.last] >= WORTH.aside) continue;
    const nearness = WORTH.nearby * nearnessTo(region, place);
    for (let index = region.first; index <= region.last; index += 1) {
      if (nearness > qualities[index]) qualities[index] = nearness;
    }
  }
}

/**
 * What a place's record says for the typed words: the reading of the name or address that matches
 * `best` (or null), the least quality of a word in it if it is a name (`inName`, else 0), and each
 * word's `qualities` over the whole record.
 */
export function evidenceFor(query, place) {
  const readings = [];
  readInto(readings, query, place.name, WORTH.name);
  if (place.otherNames) {
    for (const name of place.otherNames.split('|'))
      readInto(readings, query, name, WORTH.otherName);
  }
  if (place.address) readInto(readings, query, place.address, WORTH.address);

  const best = readings.length > 0 ? readings[0] : null;
  const isName = best !== null && best.worth !== WORTH.address;
  const inName = isName ? leastOf(query, best.qualities) : 0;
  const qualities = query.noQualities.slice();
  raise(qualities, best, best?.worth);
  if (inName < QUALITY.begun) addSurroundings(query, place, readings, qualities);
  return { best, isName, inName, qualities };
}
