import { boxesTouch, growBox, ringsFill } from '../../src/domain/ground/plane.js';
import { clipLines } from '../../src/domain/map/paths.js';
import { gridOf } from './cells.js';
import { ringsByCell } from './cutTiles.js';

const INDEX = gridOf(10);
const MARGIN = INDEX.side / 256;

/** Quick questions about rings that are too long to go through each time. */
export function indexLand(rings) {
  const byCell = ringsByCell(rings, INDEX, MARGIN);
  const near = (point) => byCell.get(INDEX.cellAt(point)) ?? [];
  return {
    holds: (point) => ringsFill(near(point), point),
    /** The land in a cell of a finer grid, and a little past its edges. */
    within: (box, past = MARGIN) => clipLines(near(box), growBox(box, past), true),
  };
}

/** Whether all the points lie where some county's water file has told land from water. */
export const isSurveyed = (points, waterBoxes) =>
  points.every((point) => waterBoxes.some((box) => boxesTouch(box, [...point, ...point])));
