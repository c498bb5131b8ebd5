import { STATE_NAMES } from '../../src/data/states.js';
import { foldText } from '../../src/utils/fold.js';
import { memoize } from '../collections.js';

const OTHER_SPELLINGS = {
  DC: ['Washington DC', 'Dist. of Columbia'],
  MP: ['N. Mariana Islands', 'Northern Marianas', 'Commonwealth of the Northern Mariana Islands'],
  UM: ['U.S. Minor Islands', 'Minor Outlying Islands', 'Midway Islands', 'Wake Island'],
  VI: ['Virgin Islands'],
};

const keyOf = (spelling) => foldText(spelling).replace('united states', 'us').replaceAll(' ', '');

const CODES = new Map(
  Object.entries(STATE_NAMES).flatMap(([code, name]) =>
    [code, name, ...(OTHER_SPELLINGS[code] ?? [])].map((spelling) => [keyOf(spelling), code]),
  ),
);

/** The postal code for any spelling of a state or territory, or undefined for anywhere else. */
export const toStateCode = memoize((spelling) => CODES.get(keyOf(spelling)));
