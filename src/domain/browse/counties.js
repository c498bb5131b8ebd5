import { NO_TOWN_LABEL } from '../../data/states.js';
import { wordSet } from '../../utils/wordTables.js';

// These have boroughs, municipalities or islands, which go by their names alone.
const WITHOUT_COUNTIES = wordSet('AK AS DC GU MP PR UM VI');

const inState = (stateCode, names) => names.split(/,\s*/).map((name) => `${stateCode} ${name}`);

const INDEPENDENT_CITIES = new Set([
  'NV Carson City',
  ...inState(
    'VA',
    `Alexandria, Bristol, Buena Vista, Charlottesville, Chesapeake, Colonial Heights, Covington,
    Danville, Emporia, Falls Church, Fredericksburg, Galax, Hampton, Harrisonburg, Hopewell,
    Lexington, Lynchburg, Manassas, Manassas Park, Martinsville, Newport News, Norfolk, Norton,
    Petersburg, Poquoson, Portsmouth, Radford, Salem, Staunton, Suffolk, Virginia Beach,
    Waynesboro, Williamsburg, Winchester`,
  ),
]);

// The register files an independent city under the same name as the county it is no part of.
const CITY_AND_COUNTY = new Set([
  'MD Baltimore',
  'MO St. Louis',
  ...inState('VA', 'Fairfax, Franklin, Richmond, Roanoke'),
]);

/** "Washoe County", "Orleans Parish", or the bare name where the place is neither. */
export function countyName(county, stateCode) {
  const key = `${stateCode} ${county}`;
  if (!county) return NO_TOWN_LABEL;
  if (CITY_AND_COUNTY.has(key)) return `${county} (city and county)`;
  if (WITHOUT_COUNTIES.has(stateCode) || INDEPENDENT_CITIES.has(key)) return county;
  if (/\b(county|parish)\b|[(/,;]/i.test(county)) return county;
  return `${county} ${stateCode === 'LA' ? 'Parish' : 'County'}`;
}
