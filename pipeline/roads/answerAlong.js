import { STATE_NAMES } from '../../src/data/states.js';
import { findRoad, placesAlong } from '../../src/services/register/along.js';
import { InputError } from '../InputError.js';
import { toStateCode } from '../places/stateCodes.js';

export function answerAlong(register, { along, state }) {
  if (typeof along !== 'string')
    throw new InputError('"along" must be a road in quotes, such as "US 50".');
  const stateCode = typeof state === 'string' && toStateCode(state);
  if (!stateCode) throw new InputError('"along" needs a "state", such as "NV".');
  if (!findRoad(register, along, stateCode)) {
    throw new InputError(`This register has no road "${along}" in ${STATE_NAMES[stateCode]}.`);
  }
  return { refNumbers: placesAlong(register, along, stateCode).map(({ refNumber }) => refNumber) };
}
