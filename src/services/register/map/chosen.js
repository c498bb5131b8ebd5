import { selectionOf } from './selection.js';

/**
 * A place's `key` in the tree of clusters, the level `aloneAt` from which it has a pin of its own,
 * and whether the view's selection has it; or null.
 */
export function findMapPoint(register, refNumber, view = {}) {
  const { sql, params, admits } = selectionOf(view);
  const row = register.get(
    `SELECT cellKey AS key, aloneAt, ${sql} AS isSelected
     FROM Place CROSS JOIN MapPoint ON MapPoint.rank = Place.rank WHERE id = ?`,
    [...params, refNumber],
  );
  return row && { ...row, isSelected: row.isSelected === 1 && admits(refNumber) };
}
