import atlases from '../map/atlases.cjs';
import { toStateCode } from '../places/stateCodes.js';

const { states } = atlases.census.objects;

/** The postal code for a county's five-digit code, which starts with its state's. */
export function stateOfCounty(code) {
  const state = states.geometries.find(({ id }) => code.startsWith(id));
  return toStateCode(state?.properties.name ?? '');
}
