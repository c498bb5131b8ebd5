import { COUNTY_WORDS } from './wordKinds.js';
import { isFiller, phraseKey, singularsOf } from './words.js';

const LONGEST_PHRASE = 5;

/** A town with fewer places is unknown to most people, who mean something else by its name. */
export const LEAST_PLACES_OF_KNOWN_REGION = 20;

export const isRegion = ({ kind }) => ['state', 'area', 'town', 'county', 'quarter'].includes(kind);

/** The key under which a state's code is looked up: "ct" would be read as "court". */
export const codeKey = (code) => code.toUpperCase();

/** Each run of typed words that may be a town or a topic: `{ key, first, last, isPlural }`. */
export function runsOf(typed) {
  const runs = [];
  const keys = typed.map((word) => phraseKey([word]));
  for (let first = 0; first < typed.length; first += 1) {
    if (isFiller(typed[first])) continue;
    if (typed[first].length === 2) runs.push({ key: codeKey(typed[first]), first, last: first });
    let head = '';
    for (let last = first; last < typed.length && last < first + LONGEST_PHRASE; last += 1) {
      const word = typed[last];
      if (isFiller(word)) continue;
      // Initials are one word in a key.
      if (head && !(word.length === 1 && typed[last - 1].length === 1)) head += ' ';
      runs.push({ key: head + keys[last], first, last });
      for (const singular of singularsOf(word)) {
        runs.push({ key: head + phraseKey([singular]), first, last, isPlural: true });
      }
      const mayBeCounty = word.length > 1 && COUNTY_WORDS.some((each) => each.startsWith(word));
      if (head && mayBeCounty && keys[last] !== 'county') {
        runs.push({ key: `${head}county`, first, last });
      }
      head += keys[last];
    }
  }
  return runs;
}

const KIND_ORDER = ['state', 'area', 'town', 'county'];
const likeliestFirst = (a, b) =>
  KIND_ORDER.indexOf(a.kind) - KIND_ORDER.indexOf(b.kind) || b.count - a.count;

/** The regions that the words from `first` to `last` name, alone or with their state after them. */
export function regionsNamed(phrases, first, last) {
  // The register does not say which quarter of a town a place is in, so a quarter has no list.
  const regions = phrases.filter(({ kind }) => KIND_ORDER.includes(kind));
  const isFollowedByState = (region) =>
    region.kind !== 'state' &&
    regions.some(
      (state) =>
        state.kind === 'state' &&
        state.stateCode === region.stateCode &&
        state.first === region.last + 1 &&
        state.last === last,
    );
  return regions
    .filter(
      (region) => region.first === first && (region.last === last || isFollowedByState(region)),
    )
    .sort(likeliestFirst);
}
