import { filterCondition, hasFilters } from '../filters.js';
import { SQUARED_DISTANCE, toPoint } from '../points.js';

export const MOST_RESULTS = 50;

const BY_RANK = { joins: '', sql: 'placeRank', params: [] };
const WITH_PLACE = 'CROSS JOIN Place ON Place.rank = placeRank';

const byDistanceFrom = (position) => ({
  joins: 'LEFT JOIN PlacePoint ON pointRank = placeRank',
  sql: `${SQUARED_DISTANCE} NULLS LAST, placeRank`,
  params: toPoint(position),
});

/** Collects places tier by tier. Each tier is filtered and put in order before it is cut. */
export function startRanking(register, { position, filters }) {
  const ranks = new Set();
  const filter = hasFilters(filters) ? filterCondition(filters) : null;
  const usualOrder = position ? byDistanceFrom(position) : BY_RANK;

  function select(matches, order) {
    const { found } = register.get(
      `SELECT json_group_array(placeRank) AS found FROM (
        SELECT placeRank FROM (${matches.sql}) ${filter || order.readsPlace ? WITH_PLACE : ''}
        ${order.joins} WHERE ${filter?.sql ?? 1} ORDER BY ${order.sql} LIMIT ${MOST_RESULTS})`,
      [...matches.params, ...(filter?.params ?? []), ...order.params],
    );
    return JSON.parse(found);
  }

  function add(matches, order = usualOrder) {
    for (const rank of select(matches, order)) {
      if (ranks.size < MOST_RESULTS) ranks.add(rank);
    }
  }

  return {
    ranks,
    add,
    isByDistance: Boolean(position),
    isFull: () => ranks.size === MOST_RESULTS,

    /** Names spaced as typed; among them landmarks, and then the closest spellings. */
    addEquals: (matches, typedLength) =>
      add(matches, {
        ...BY_RANK,
        readsPlace: true,
        sql: 'NOT isSpacedAsTyped, NOT isLandmark, abs(length(name) - ?), placeRank',
        params: [typedLength],
      }),

    /** A test of whether any of the places is still to be collected. */
    watch(matches) {
      const some = select(matches, BY_RANK);
      return () => some.length === MOST_RESULTS || some.some((rank) => !ranks.has(rank));
    },
  };
}
