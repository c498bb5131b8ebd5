import { InputError } from '../InputError.js';
import { toStateCode } from '../places/stateCodes.js';
import { findBasemapFiles } from './basemapFiles.js';
import { linesOf, readFeatures } from './readFeatures.js';

const RANKS = { Interstate: 1, Federal: 2, State: 3, Other: 4 };
const FAST_TYPES = ['Freeway', 'Tollway'];
const NOT_ROADS = ['Ferry', 'Trail'];
const VARIANTS = { ALT: 'Alt', BUS: 'Bus', BYP: 'Byp' };

function nameRoad({ class: roadClass, number }, stateCode) {
  const system = { Interstate: 'I', Federal: 'US', State: stateCode }[roadClass];
  if (!system || !number) return null;
  const [, variant, plain] = /^(ALT|BUS|BYP)?(.*)$/s.exec(number);
  return [system, plain, VARIANTS[variant]].filter(Boolean).join(' ');
}

/**
 * The country's open highways, or none where the source folder has no file of them. Each stretch
 * is `{ road, stateCode, rank, line }`. `road` is like "I 80", "US 50", "US 20 Bus" or "NV 722", or
 * null. `rank` is 1 for an Interstate, 2 for a US route or another freeway, 3 for a state route and
 * 4 for the rest. `line` is a list of `[lon, lat]`.
 */
export async function readHighways(sourceDir) {
  const file = findBasemapFiles(sourceDir).highways;
  if (!file) return [];
  const highways = (await readFeatures(file)).flatMap(({ properties, geometry }) => {
    const stateCode = properties.country === 'United States' && toStateCode(properties.state ?? '');
    const classRank = RANKS[properties.class];
    if (!stateCode || !classRank || NOT_ROADS.includes(properties.type)) return [];
    const rank = FAST_TYPES.includes(properties.type) ? Math.min(classRank, 2) : classRank;
    const road = nameRoad(properties, stateCode);
    return linesOf(geometry).map((line) => ({ road, stateCode, rank, line }));
  });
  if (highways.length > 0) return highways;
  throw new InputError(
    `${file} holds no US highway. It needs the fields class, state and country.`,
  );
}
