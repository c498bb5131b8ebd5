import { regionsBeginning } from './phrases.js';
import { regionsNamed } from '../../../domain/search/phrases.js';
import { phraseKey } from '../../../domain/search/words.js';
import { distanceMeters } from '../../../utils/geo.js';

const MOST_REGIONS = 3;
const SHORTEST_START = 4;
const CLOSE_BY_METERS = 100000;

/** The states, towns and counties that a query names or begins: close by first, then the largest. */
export function regionResults(register, { typed, phrases }, position) {
  const named = regionsNamed(phrases, 0, typed.length - 1).filter(({ kind }) => kind !== 'area');
  const key = phraseKey(typed);
  const begun = key.length >= SHORTEST_START ? regionsBeginning(register, key) : [];
  const isFirst = (region) =>
    region.kind === 'state' ||
    Boolean(position && region.lat !== null && distanceMeters(position, region) < CLOSE_BY_METERS);
  const regions = new Map(
    [...named.sort((a, b) => isFirst(b) - isFirst(a)), ...begun].map((region) => [
      `${region.kind} ${region.stateCode} ${region.title}`,
      region,
    ]),
  );
  return [...regions.values()].slice(0, MOST_REGIONS);
}
