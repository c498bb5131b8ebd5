import { MAX_ZOOM, STREET_ZOOM } from '../../../domain/map/settings.js';
import { boxInView } from '../../../domain/map/camera.js';
import { findMarkers } from './markers.js';
import { selectionOf } from './selection.js';

// Wide enough that its edge cuts no cluster at its middle.
const SURROUNDINGS = { width: 200, height: 200 };

/** A place's `key` in the tree of clusters and whether the view's selection has it; or null. */
export function findMapPoint(register, refNumber, view) {
  const { sql, params, admits } = selectionOf(view);
  const row = register.get(
    `SELECT cellKey, ${sql} AS passes
     FROM Place CROSS JOIN MapPoint ON MapPoint.rank = Place.rank WHERE id = ?`,
    [...params, refNumber],
  );
  return row && { key: row.cellKey, isSelected: row.passes === 1 && admits(refNumber) };
}

/** The widest street zoom at which the place at `spot` has a pin of its own, if any has. */
export function zoomWithOwnPin(register, refNumber, spot) {
  for (let zoom = STREET_ZOOM; zoom <= MAX_ZOOM; zoom += 1) {
    const box = boxInView({ ...spot, zoom }, SURROUNDINGS);
    const { pins } = findMarkers(register, box, zoom, selectionOf({}));
    if (pins.some((pin) => pin.refNumber === refNumber)) return zoom;
  }
  return STREET_ZOOM;
}
