import { MAINLAND_BOX } from './camera.js';
import { scaleAt } from './mercator.js';

export const INSET_ROWS = { above: ['AK'], below: ['HI', 'GU'] };

// In points. Beside its picture, an inset needs room for its name, and for a notice or the scale bar.
const BESIDE_PICTURE = 64;
const PICTURE = { lowest: 40, highest: 120, shape: 1.45 };
const SHARE_OF_WIDTH = 0.55;

/** The size of each picture in a row above or below the mainland, or null if there is no room. */
export function insetSize(opening, zoom, count) {
  const spare = (opening.height - (MAINLAND_BOX[3] - MAINLAND_BOX[1]) * scaleAt(zoom)) / 2;
  const widest = (opening.width * SHARE_OF_WIDTH) / count;
  const height = Math.floor(
    Math.min(spare - BESIDE_PICTURE, widest / PICTURE.shape, PICTURE.highest),
  );
  return height < PICTURE.lowest ? null : { width: Math.round(height * PICTURE.shape), height };
}
