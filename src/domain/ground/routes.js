/** By a highway's rank, the zoom from which it carries a shield. */
export const SHIELD_ZOOMS = [5, 5, 9, 11];
/** From here on shields are set along the roads in view. Before it, the build has placed them. */
export const FIRST_TRACED_SHIELD_ZOOM = 11.5;

/** Whether a road's name is a route's, like "I 80", "US 20 Bus" or "FL A1A". */
export const isRouteName = (name) => /^(?:I|[A-Z]{2}) [A-Z]?\d\w*(?: Alt| Bus| Byp)?$/.test(name);

export const shieldOf = (road) =>
  ({ I: 'interstate', US: 'national' })[road.split(' ')[0]] ?? 'state';

/** How a tile names a stretch of highway: "NVUS 50", or nothing if it has no number. */
export const toRoadTag = ({ road, stateCode }) => (road ? stateCode + road : '');
export const fromRoadTag = (tag) => ({ road: tag.slice(2), stateCode: tag.slice(0, 2) });
