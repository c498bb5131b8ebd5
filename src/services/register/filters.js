/** Most places are buildings, and SQLite uses the index of the rest only if a query says this. */
export const IS_RARE_KIND = "Place.kind != 'building'";

export const hasFilters = ({ landmarksOnly, kind, style, hiddenIds } = {}) =>
  Boolean(landmarksOnly || kind || style || hiddenIds);

/** The filters as a condition on the Place table: `{ sql, params }`. */
export function filterCondition({ landmarksOnly, kind, style, hiddenIds }) {
  const conditions = [
    landmarksOnly && 'Place.isLandmark = 1',
    kind && 'Place.kind = ?',
    kind && kind !== 'building' && IS_RARE_KIND,
    style && "Place.rank IN (SELECT placeRank FROM PlaceTag WHERE field = 'style' AND value = ?)",
    hiddenIds && 'Place.id NOT IN (SELECT value FROM json_each(?))',
  ].filter(Boolean);
  return {
    sql: conditions.join(' AND ') || '1',
    params: [kind, style, hiddenIds && JSON.stringify(hiddenIds)].filter(Boolean),
  };
}
