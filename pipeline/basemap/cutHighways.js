import Flatbush from 'flatbush';
import { boxesTouch } from '../../src/domain/ground/plane.js';
import { toRoadTag } from '../../src/domain/ground/routes.js';
import { HIGHWAY_LAYERS, underStreets } from '../../src/domain/ground/sheets.js';
import { boxOfPoints } from '../../src/domain/map/mercator.js';
import { PATCH_GRID } from './patches.js';
import { unitsPerMeter } from './projection.js';

// Multiples of the usual tolerance. The finest highways are then true to about 40 m.
const COARSENESS = { finest: 2, coarser: 2.4 };
// The two publishers draw one road up to this far apart.
const FARTHEST_STREET_METERS = 300;
/** By a highway's rank, the kinds of street that may carry it on, the likeliest first. */
const CARRIED_ON_BY = [
  ['freeway', 'main'],
  ['main', 'freeway', 'street'],
  ['main', 'freeway', 'street'],
  ['main', 'street'],
];

/** Gives `(point, rank)` => the street's end that a highway should meet there, or else the point. */
function indexStreetEnds(ends) {
  if (ends.length === 0) return (point) => point;
  const index = new Flatbush(ends.length);
  ends.forEach(({ x, y }) => index.add(x, y));
  index.finish();
  return (point, rank) => {
    const reach = FARTHEST_STREET_METERS * unitsPerMeter(point[1]);
    const [found] = CARRIED_ON_BY[rank - 1].flatMap((layer) =>
      index.neighbors(...point, 1, reach, (each) => ends[each].layer === layer),
    );
    return ends[found] ? [ends[found].x, ends[found].y] : point;
  };
}

/** Adds the highways to a cutter. Where streets take a highway's place, it is bent to meet them. */
export function cutHighways(cutter, highways, { boxes, streetCells, streetEnds }) {
  const at = (levels) => ({ levels, coarseness: COARSENESS[levels] });
  const streetEndNear = indexStreetEnds(streetEnds);
  for (const { roads, stateCode, rank, line } of highways) {
    const layer = HIGHWAY_LAYERS[rank - 1];
    const name = toRoadTag({ roads, stateCode });
    const box = boxOfPoints(line);
    const { inside, outside, crossings } = boxes.some((each) => boxesTouch(each, box))
      ? PATCH_GRID.split(line, streetCells)
      : { inside: [], outside: [line], crossings: [] };
    const bent = (point) => (crossings.includes(point) ? streetEndNear(point, rank) : point);
    const named = (stretches) => stretches.map((stretch) => ({ line: stretch.map(bent), name }));
    cutter.add(layer, named(outside), at('finest'));
    cutter.add(underStreets(layer), named(inside), at('finest'));
    cutter.add(layer, [{ line, name }], at('coarser'));
  }
}
