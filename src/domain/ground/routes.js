import { ROUTE_66 } from '../along/roads.js';

/** By a highway's rank, the zoom from which it carries a shield. */
export const SHIELD_ZOOMS = [5, 5, 9, 11];
/** From here on shields are set along the roads in view. Before it, the build has placed them. */
export const FIRST_TRACED_SHIELD_ZOOM = 11.5;

/** Whether a road's name or a sign starts with a route's, like "I 80", "US 20 Bus" or "FL A1A". */
export const isRouteName = (name) =>
  /^(?:I|[A-Z]{2}) [A-Z]?\d\w*(?: Alt| Bus| Byp)?(?:$|\|)/.test(name);

/** 1 for an Interstate, 2 for a US route and 3 for any other. */
export const rankOfRoute = (road) => ({ I: 1, US: 2 })[road.split(' ')[0]] ?? 3;

export const shieldOf = (road) => ['interstate', 'national', 'state'][rankOfRoute(road) - 1];

/** How a tile names the roads on a stretch of highway: "NVUS 6,NVUS 50". A "?" ends a guess. */
export const toRoadTag = ({ stateCode, roads }) =>
  roads.map(({ road, isGuess }) => stateCode + road + (isGuess ? '?' : '')).join();

/** The `{ road, stateCode }` of each road in a tag that is not a guess. */
export const sureRoadsOf = (tag) =>
  tag
    .split(',')
    .filter((each) => each && !each.endsWith('?'))
    .map((each) => ({ road: each.slice(2), stateCode: each.slice(0, 2) }));

/** The numbers on a stretch's signs, as "US 6|US 50". Route 66 only runs near today's highways. */
export const signOf = (tag) =>
  sureRoadsOf(tag)
    .map(({ road }) => road)
    .filter((road) => road !== ROUTE_66)
    .join('|');

export const routesOn = (sign) => sign.split('|');
