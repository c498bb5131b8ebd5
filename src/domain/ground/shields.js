import { measure } from './labelSizes.js';
import { rankOfRoute, routesOn, SHIELD_ZOOMS } from './routes.js';

const MOST_IN_A_ROW = 3;
// In points.
const BETWEEN = 2;

/** As `measure`, for a sign's `shields` in a row. Lesser routes join the first at their own zoom. */
export function measureSign(sign, zoom = Infinity) {
  const routes = routesOn(sign);
  if (routes.length === 1) return measure('route', sign);
  const shields = routes
    .filter((road, index) => index === 0 || zoom >= SHIELD_ZOOMS[rankOfRoute(road) - 1])
    .slice(0, MOST_IN_A_ROW)
    .map((road) => measure('route', road));
  const width = shields.reduce((sum, shield) => sum + BETWEEN + shield.width, -BETWEEN);
  return { ...shields[0], width, shields };
}

/** A label that has been given room, as one label for each of its shields if it is a row of them. */
export function splitSign(label) {
  if (!label.shields) return label;
  const { shields, ...row } = label;
  let next = row.left;
  return shields.map((shield) => {
    const left = next;
    next += shield.width + BETWEEN;
    return { ...row, ...shield, key: `${row.key} ${shield.text}`, left };
  });
}
