import { itemsOf } from '../place/placeText.js';

/**
 * The values that rows have for `kind` or `style`, commonest first, as `{ value, count }`.
 * A row is a place, or stands for `count` places.
 */
export function choicesAmong(rows, field) {
  const counts = new Map();
  for (const { [field]: values, count = 1 } of rows) {
    for (const value of itemsOf(values)) counts.set(value, (counts.get(value) ?? 0) + count);
  }
  return [...counts]
    .map(([value, count]) => ({ value, count }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count || (a.value > b.value ? 1 : -1));
}
