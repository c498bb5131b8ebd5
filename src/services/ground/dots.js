import { scaleAt } from '../../domain/map/mercator.js';
import { pointsInRuns, selectionOf } from '../register/map/selection.js';

const FIRST_DOT_ZOOM = 10.5;

const DOT = `'M' || CAST((x - ?) * ? AS INTEGER) || ',' || CAST((y - ?) * ? AS INTEGER) || 'h.1'`;

/** An SVG path with a dot for each place inside a cluster, in points from the view's corner. */
export function dotsInView(register, view, clusters) {
  if (view.zoom < FIRST_DOT_ZOOM) return '';
  const [left, top] = view.box;
  const scale = scaleAt(view.zoom);
  const runs = clusters.flatMap((cluster) => cluster.runs);
  const { sql, params } = pointsInRuns(runs, selectionOf(view));
  const dots = `SELECT coalesce(group_concat(${DOT}, ''), '') AS path ${sql}`;
  return register.get(dots, [left, scale, top, scale, ...params]).path;
}
