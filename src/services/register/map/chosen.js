import { MAX_ZOOM, STREET_ZOOM } from '../../../domain/map/settings.js';
import { boxInView } from '../../../domain/map/camera.js';
import { findMarkers } from './markers.js';
import { selectionOf } from './selection.js';

// Wide enough that its edge cuts no cluster at its middle.
const SURROUNDINGS = { width: 200, height: 200 };

/** A place's key in the tree of clusters, or null if the view's filters or layers leave it off. */
export function findCellKey(register, refNumber, view) {
  const { sql, params } = selectionOf(view);
  const row = register.get(
    `SELECT cellKey FROM MapPoint AS Place
     WHERE rank = (SELECT rank FROM main.Place WHERE id = ?) AND ${sql} LIMIT 1`,
    [refNumber, ...params],
  );
  return row?.cellKey ?? null;
}

export const clusterHolds = ({ runs }, cellKey) =>
  cellKey !== null && runs.some(([first, last]) => cellKey >= first && cellKey <= last);

/** The widest street zoom at which the place at `spot` has a pin of its own, if any has. */
export function zoomWithOwnPin(register, refNumber, spot) {
  for (let zoom = STREET_ZOOM; zoom <= MAX_ZOOM; zoom += 1) {
    const box = boxInView({ ...spot, zoom }, SURROUNDINGS);
    const { pins } = findMarkers(register, box, zoom, selectionOf({}));
    if (pins.some((pin) => pin.refNumber === refNumber)) return zoom;
  }
  return STREET_ZOOM;
}
