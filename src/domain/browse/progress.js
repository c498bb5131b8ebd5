import { countOf, formatCount } from '../../utils/format.js';

/** The counts of several regions as those of one. */
export const sumCounts = (regions) =>
  regions.reduce(
    (sum, { count, total, visited }) => ({
      count: sum.count + count,
      total: sum.total + total,
      visited: sum.visited + visited,
    }),
    { count: 0, total: 0, visited: 0 },
  );

/** "12 of 46 visited", or null before the first visit. */
export const visitedText = ({ visited, total }) =>
  visited > 0 ? `${formatCount(visited)} of ${formatCount(total)} visited` : null;

/** "46 places", then "12 of 46 visited", and with those hidden, "34 places · 12 of 46 visited". */
export function countsText(counts) {
  const places = countOf(counts.count, 'place');
  if (counts.visited === 0) return places;
  return counts.count === counts.total ? visitedText(counts) : `${places} · ${visitedText(counts)}`;
}
