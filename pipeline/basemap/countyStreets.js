import { sortBy } from 'es-toolkit';
import { lengthOf } from '../../src/domain/ground/plane.js';
import { STREET_LAYERS } from '../../src/domain/ground/sheets.js';
import { isRouteName } from '../../src/domain/ground/routes.js';
import { PATCH_GRID } from './patches.js';
import { projectLine } from './projection.js';
import { linesOf } from './readFeatures.js';

// The Census Bureau's feature classes, as [layer if it has a name, layer if it has none].
// Private drives and car parks with no name lead nowhere that a visitor may go.
const LAYERS = {
  S1100: ['freeway', 'freeway'],
  S1200: ['main', 'main'],
  S1400: ['street', 'lane'],
  S1630: ['lane', 'lane'],
  S1640: ['street', 'lane'],
  S1500: ['path'],
  S1710: ['path', 'path'],
  S1720: ['path', 'path'],
  S1730: ['lane', 'lane'],
  S1740: ['lane'],
  S1820: ['path', 'path'],
  S1830: ['path'],
};
const NUMBERED = /^(I-|US Hwy|US Rte|State (?:Hwy|Rte|Rd)) ?(\d+[A-Z]?)( Alt| Bus| Byp)?\b/;
// Like "Co Rd 12", or no name at all. The signs show a street's other name, if it has one.
const ONLY_A_NUMBER = /\d[A-Z]?$|^$/;
const SYSTEMS = { 'I-': 'I', 'US Hwy': 'US', 'US Rte': 'US' };

function describeRoad({ properties: { FULLNAME, MTFCC }, geometry }, stateCode) {
  const layer = LAYERS[MTFCC]?.[FULLNAME ? 0 : 1];
  if (!layer) return [];
  const [, system, number, variant = ''] = NUMBERED.exec(FULLNAME) ?? [];
  const hasShield = system && ['freeway', 'main'].includes(layer);
  const name = hasShield ? `${SYSTEMS[system] ?? stateCode} ${number}${variant}` : (FULLNAME ?? '');
  return linesOf(geometry).map((each) => ({ layer, name, line: projectLine(each) }));
}

export const readRoads = (features, stateCode) =>
  features.flatMap((feature) => describeRoad(feature, stateCode));

/** The stretches of a line that are not in `drawn` yet, which then holds them too. */
function newStretches(line, drawn) {
  const stretches = [[line[0]]];
  line.slice(1).forEach((to, index) => {
    const key = `${line[index][0] + to[0]} ${line[index][1] + to[1]}`;
    if (drawn.has(key)) stretches.push([to]);
    else stretches.at(-1).push(to);
    drawn.add(key);
  });
  return stretches.filter((stretch) => stretch.length > 1);
}

/**
 * The stretches of roads that lie in `cells`, as `{ layer, name, line }`, the longest roads first.
 * A street with two names is in the file twice, and is kept once, and once more for a route's shield.
 */
export function streetsIn(roads, cells) {
  const inside = (line) => PATCH_GRID.split(line, cells).inside;
  const kept = roads
    .filter(({ line }) => inside(line).length > 0)
    .map((road) => ({ ...road, length: lengthOf(road.line) }));
  const order = [
    ({ layer }) => STREET_LAYERS.indexOf(layer),
    ({ name }) => ONLY_A_NUMBER.test(name),
    ({ length }) => -length,
  ];
  const drawn = new Set();
  return sortBy(kept, order).flatMap(({ layer, name, line }) =>
    (isRouteName(name) ? [line] : newStretches(line, drawn))
      .flatMap(inside)
      .map((stretch) => ({ layer, name, line: stretch })),
  );
}

/** The `{ layer, x, y }` where a street leaves `cells`, or a main road stops, as at the county's line. */
export const streetEndsAround = (roads, cells) =>
  roads
    .filter(({ layer }) => !['lane', 'path'].includes(layer))
    .flatMap(({ layer, line }) => {
      const { inside, crossings } = PATCH_GRID.split(line, cells);
      const ends =
        layer === 'street' ? crossings : inside.flatMap((part) => [part[0], part.at(-1)]);
      return ends.map(([x, y]) => ({ layer, x, y }));
    });
