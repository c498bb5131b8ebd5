import { QUALITY } from './meanings.js';
import { COUNTY_WORDS, FORMAL_WORDS } from './wordKinds.js';
import { storedWords } from './words.js';
import { STATE_NAMES } from '../../data/states.js';
import { distanceMeters } from '../../utils/geo.js';

// This file is the hot path of a keystroke on a phone with no JIT, hence its plain loops.

/** How far a word counts, by where the place has it. */
export const WORTH = {
  name: 1,
  otherName: 0.98,
  address: 0.95,
  locality: 0.95,
  aside: 0.8,
  about: 0.6,
};

const FORMAL_WEIGHT = 0.15;
const NEARBY_WORTH = 0.9;

function hasAll(words, at, { words: wanted, isRun }) {
  if (isRun) return words[at + 1] === wanted[1];
  for (let index = 1; index < wanted.length; index += 1) {
    if (!words.includes(wanted[index])) return false;
  }
  return true;
}

/**
 * What one text says for the typed words, or null if nothing: the quality of each (`qualities`),
 * the share of the text that they cover, and whether they come in its order.
 */
export function readText({ terms, byWord, open }, text) {
  const words = text.split(' ');
  let qualities = null;
  let later = null;
  let covered = 0;
  let length = 0;
  let lastSpan = 0;
  let isInOrder = true;
  let isCovered = true;

  for (let at = 0; at < words.length; at += 1) {
    const word = words[at];
    let meanings = byWord.get(word);
    if (meanings === undefined && word.startsWith(open.text)) meanings = open.meanings;
    let best = later?.includes(word) ? QUALITY.variant : 0;
    let span = 0;
    for (let each = 0; meanings !== undefined && each < meanings.length; each += 1) {
      const meaning = meanings[each];
      if (meaning.words.length > 1) {
        if (!hasAll(words, at, meaning)) continue;
        later = meaning.words.concat(later ?? []);
      }
      qualities ??= new Array(terms.length).fill(0);
      for (let index = meaning.first; index <= meaning.last; index += 1) {
        if (meaning.quality > qualities[index]) qualities[index] = meaning.quality;
      }
      if (meaning.quality > best) best = meaning.quality;
      span |= meaning.span;
    }
    const weight = word.length === 1 || FORMAL_WORDS.has(word) ? FORMAL_WEIGHT : 1;
    length += weight;
    covered += best >= QUALITY.finished ? weight : weight * best;
    if (best === 0) isCovered = false;
    if (span > 0 && span < lastSpan) isInOrder = false;
    if (span > 0) lastSpan = span & -span;
  }
  return qualities && { qualities, coverage: covered / length, isCovered, isInOrder };
}

const localityTexts = new Map();

/** The quality with which a place's town, state and, where one is asked for, county has each word. */
export function readLocality(query, { city, county, stateCode }) {
  const counted = query.namesCounty && county;
  const key = `${city}, ${counted}, ${stateCode}`;
  let text = localityTexts.get(key);
  if (text === undefined) {
    const words = [...storedWords(`${city} ${STATE_NAMES[stateCode]}`), stateCode.toLowerCase()];
    if (counted) words.push(...storedWords(county), ...COUNTY_WORDS);
    localityTexts.set(key, (text = words.join(' ')));
  }
  return readText(query, text);
}

/** How far a typed town or area accounts for a place that it does not hold: less with distance. */
export function nearnessTo(region, place) {
  const holds =
    region.stateCode === place.stateCode && region.members?.includes(`"${place.county}"`);
  if (holds) return NEARBY_WORTH;
  if (place.lat === null || Math.abs(region.lat - place.lat) > 2) return 0;
  return NEARBY_WORTH * Math.min(1, 1.5 - distanceMeters(region, place) / region.reachMeters);
}
