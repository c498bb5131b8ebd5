import { memoize } from 'es-toolkit/function/memoize';
import { NO_FILTERS } from '../../../data/filters.js';
import { ALL_LAYERS } from '../../../domain/map/settings.js';
import { filterCondition, hasFilters } from '../filters.js';

const IN_RUN = 'cellKey BETWEEN Run.value ->> 0 AND Run.value ->> 1';
const OF_STYLE_IN_RUN = `cellKey IN (SELECT cellKey FROM MapStyle WHERE style = ? AND ${IN_RUN})`;

const setOf = memoize((ids) => new Set(ids), { cache: new WeakMap() });

/**
 * The filters and layer switches as one condition on Place, or on MapPoint under that name.
 * `inRun` is the quickest condition for the selected MapPoints in `Run`, a `[first, last]` of keys.
 *
 * Two lists of reference numbers are too long for SQL to read at every view, and are kept apart:
 * `hiddenIds`, and `onlyIds` on a map of one set of places. `admits` tests a number against both.
 */
export function selectionOf(view) {
  const { filters: allFilters = NO_FILTERS, layers = ALL_LAYERS, onlyIds } = view;
  const { hiddenIds, ...filters } = allFilters;
  const { style } = filters;
  const [hidden, only] = [hiddenIds, onlyIds].map((ids) => ids && setOf(ids));
  const withLayers = ({ sql, params }) => ({
    sql: [
      sql,
      !layers.places && 'Place.isDistrict = 1',
      !layers.districts && 'Place.isDistrict = 0',
    ]
      .filter(Boolean)
      .join(' AND '),
    params,
  });
  const unstyled = withLayers(filterCondition({ ...filters, style: null }));
  return {
    ...withLayers(filterCondition(filters)),
    inRun: {
      sql: `${style ? OF_STYLE_IN_RUN : IN_RUN} AND ${unstyled.sql}`,
      params: style ? [style, ...unstyled.params] : unstyled.params,
    },
    hiddenIds,
    onlyIds,
    keepsClustersWhole: view.keepsClustersWhole,
    admits: (refNumber) => !hidden?.has(refNumber) && (!only || only.has(refNumber)),
    isNarrowed: hasFilters(allFilters) || !layers.places || !layers.districts || Boolean(onlyIds),
    isTallied: !style,
  };
}

export const POINT_IN_BOX = 'Place.x >= ? AND Place.y >= ? AND Place.x <= ? AND Place.y <= ?';

/** From FROM onwards, a query over the selected places in some runs of cell keys. */
export const pointsInRuns = (runs, { inRun }) => ({
  sql: `FROM json_each(?) AS Run CROSS JOIN MapPoint AS Place WHERE ${inRun.sql}`,
  params: [JSON.stringify(runs), ...inRun.params],
});
