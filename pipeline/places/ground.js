// How much ground a listing can cover, going by its name and acreage.
import { outlineAcres, outlineWidth } from '../geometry/outlines.js';

const ROUTE =
  /\b(?:rail(?:road|way)|canal|aqueduct|highway|parkway|turnpike|wagon road|drive|route|trail|trace|linear)\b/i;
const SCATTERED = /\b(?:discontiguous|irrigation|thematic|multiple resource)\b/i;
const COUNTRYSIDE = /\brural\b/i;

// Corner points enclose more than was listed, but seldom this many times as much.
const OVER_LISTED = { times: 10, plusAcres: 250 };
const MOST_ACRES = 50_000;
const MOST_RURAL_ACRES = 150_000;
// Joining the ends of a winding route encloses the country between its bends.
const WIDEST_ROUTE = { acres: 1000, meters: 750 };

export const followsRoute = ({ name }) => ROUTE.test(name) && !COUNTRYSIDE.test(name);

/** Whether an outline can be the listing's ground, so that someone inside it stands on the listing. */
export function canBeGround(outline, place) {
  const { name, acreage } = place;
  const acres = outlineAcres(outline);
  if (acreage) return acres <= acreage * OVER_LISTED.times + OVER_LISTED.plusAcres;
  if (followsRoute(place) || SCATTERED.test(name)) {
    return acres <= WIDEST_ROUTE.acres || outlineWidth(outline) <= WIDEST_ROUTE.meters;
  }
  return acres <= (COUNTRYSIDE.test(name) ? MOST_RURAL_ACRES : MOST_ACRES);
}
