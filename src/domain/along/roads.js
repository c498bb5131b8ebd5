import { FEET_PER_MILE, formatCount, METERS_PER_FOOT } from '../../utils/format.js';
import { townOf } from '../place/placeText.js';

export const METERS_PER_MILE = FEET_PER_MILE * METERS_PER_FOOT;

/** How far from a road a place may be. */
export const REACH_METERS = 5 * METERS_PER_MILE;

// A road is named as its shields are: "I 80", "US 50", "US 20 Bus", or "NV 722" for a state route.
export const ROUTE_66 = 'Route 66';

/** What people call a road by, whatever its system: "50" for US 50, "a1a" for FL A1A. */
export const numberOf = (road) => road.split(' ')[1]?.toLowerCase() ?? '';

export function roadTitle(road) {
  if (road === ROUTE_66) return 'Historic Route 66';
  return road.replace(/^I /, 'I-');
}

/** "Mile 42 · near Ely". Miles count from where the list starts, not by the posts at the roadside. */
export const stopText = (stop) =>
  [`Mile ${formatCount(stop.mile)}`, townOf(stop), stop.isGuess && 'Route unsure']
    .filter(Boolean)
    .join(' · ');

export const offRoadText = ({ milesOff }) =>
  milesOff === 0 ? 'On the road' : `${milesOff.toFixed(1)} mi off`;

/** The stops from the road's other end. */
export const fromOtherEnd = (stops, miles) =>
  stops.map((stop) => ({ ...stop, mile: Math.max(0, miles - stop.mile) })).reverse();

/** "Glenbrook to Baker", by the first and last stops that are in a town, or null. */
export function courseOf(stops) {
  const towns = stops.map(({ city }) => city).filter(Boolean);
  return towns[0] === towns.at(-1) ? null : `${towns[0]} to ${towns.at(-1)}`;
}
