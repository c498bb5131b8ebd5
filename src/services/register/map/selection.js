import { NO_FILTERS } from '../../../data/filters.js';
import { ALL_LAYERS } from '../../../data/map.js';
import { filterCondition, hasFilters } from '../filters.js';

/** The filters and layer switches as one condition on Place, or on MapPoint under that name. */
export function selectionOf({ filters = NO_FILTERS, layers = ALL_LAYERS }) {
  const { sql, params } = filterCondition(filters);
  const conditions = [
    sql,
    !layers.places && 'Place.isDistrict = 1',
    !layers.districts && 'Place.isDistrict = 0',
  ].filter(Boolean);
  return {
    sql: conditions.join(' AND '),
    params,
    isNarrowed: hasFilters(filters) || conditions.length > 1,
  };
}

export const POINT_IN_BOX = 'Place.x >= ? AND Place.y >= ? AND Place.x <= ? AND Place.y <= ?';

/** From FROM onwards, a query over the selected places in some runs of cell keys. */
export const pointsInRuns = (runs, selection) => ({
  sql: `
    FROM json_each(?) AS Run
    CROSS JOIN MapPoint AS Place ON cellKey BETWEEN Run.value ->> 0 AND Run.value ->> 1
    WHERE ${selection.sql}`,
  params: [JSON.stringify(runs), ...selection.params],
});
