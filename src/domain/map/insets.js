import { MAINLAND_BOX } from './camera.js';
import { scaleAt } from './mercator.js';

export const INSET_ROWS = { above: ['AK'], below: ['HI', 'GU'] };

// In points. Beside its picture, an inset needs room for its name, the scale bar and a margin.
const BESIDE_PICTURE = 56;
const PICTURE = { lowest: 40, highest: 120, shape: 1.45 };
const SHARE_OF_WIDTH = 0.55;

/** The size of each picture in a row, or null if the box in `sight` leaves no room by the mainland. */
export function insetSize(row, [left, top, right, bottom], zoom) {
  const spare = { above: MAINLAND_BOX[1] - top, below: bottom - MAINLAND_BOX[3] }[row];
  const highest = Math.min(spare * scaleAt(zoom) - BESIDE_PICTURE, PICTURE.highest);
  const widest = ((right - left) * scaleAt(zoom) * SHARE_OF_WIDTH) / INSET_ROWS[row].length;
  const height = Math.floor(Math.min(highest, widest / PICTURE.shape));
  return height < PICTURE.lowest ? null : { width: Math.round(height * PICTURE.shape), height };
}
