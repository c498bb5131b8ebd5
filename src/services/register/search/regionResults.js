import { uniqBy } from 'es-toolkit/array/uniqBy';
import { regionsBeginning } from './phrases.js';
import { isCloseBy } from '../../../domain/search/namesakes.js';
import { LEAST_PLACES_OF_KNOWN_REGION, regionsNamed } from '../../../domain/search/phrases.js';
import { phraseKey } from '../../../domain/search/words.js';

const MOST_REGIONS = 3;
const MOST_KNOWN_REGIONS = 6;
const SHORTEST_START = 4;

// A city that is its own county would be two rows that read alike.
const shownAs = ({ kind, stateCode, title }) => (kind === 'state' ? title : title + stateCode);

/** The states, towns and counties that a query names or begins: close by first, then the largest. */
export function regionResults(register, { typed, phrases }, position) {
  const named = regionsNamed(phrases, 0, typed.length - 1).filter(({ kind }) => kind !== 'area');
  const key = phraseKey(typed);
  const begun = key.length >= SHORTEST_START ? regionsBeginning(register, key) : [];
  const isFirst = (region) => region.kind === 'state' || isCloseBy(region, position);
  const roomFor = ({ count }) =>
    count >= LEAST_PLACES_OF_KNOWN_REGION ? MOST_KNOWN_REGIONS : MOST_REGIONS;
  return uniqBy([...named.sort((a, b) => isFirst(b) - isFirst(a)), ...begun], shownAs).filter(
    (region, index) => index < (named.includes(region) ? roomFor(region) : MOST_REGIONS),
  );
}
