export const hasFilters = ({ landmarksOnly, kind, style } = {}) =>
  Boolean(landmarksOnly || kind || style);

/** The filters as a condition on the Place table: `{ sql, params }`. */
export function filterCondition({ landmarksOnly, kind, style }) {
  const conditions = [
    landmarksOnly && 'Place.isLandmark = 1',
    kind && 'Place.kind = ?',
    style && "Place.rank IN (SELECT placeRank FROM PlaceTag WHERE field = 'style' AND value = ?)",
  ].filter(Boolean);
  return { sql: conditions.join(' AND ') || '1', params: [kind, style].filter(Boolean) };
}
