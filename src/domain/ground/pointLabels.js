import { STATE_NAMES } from '../../data/states.js';
import { CHOSEN_PIN_SIZE, CHOSEN_RING } from '../map/markers.js';
import { OUTLYING_REGIONS } from '../map/settings.js';
import { measure } from './labelSizes.js';
import { routesOn } from './routes.js';
import { measureSign } from './shields.js';

const SMALLEST_STATE = 7;
const GAP = 2;
const PAST_A_CLUSTER = 24;
// In the map's units: about 60 km.
const FARTHEST_FROM_TOWN = 2_000_000;

// Where to try a label, in order. Each is [side across, side down, points away from its spot].
const beside = (away) => [
  [1, 0, away],
  [-1, 0, away],
];
const around = (away) => [[0, 1, away], [0, -1, away], ...beside(away)];
const corners = (away) => [1, -1].flatMap((side) => [1, -1].map((level) => [side, level, away]));
const ON_THE_SPOT = [0, 0, 0];
const NEARBY = [ON_THE_SPOT, ...[8, 17, 24].flatMap(around)];
const PAST_A_PIN = CHOSEN_PIN_SIZE / 2 + CHOSEN_RING + GAP;

const TRIES = {
  place: [
    ...beside(PAST_A_PIN),
    [0, 1, PAST_A_PIN],
    [0, -1, PAST_A_PIN],
    ...corners(PAST_A_PIN * Math.SQRT1_2),
  ],
  // A big city lies under its own cluster, with others all round it.
  city: [
    ON_THE_SPOT,
    ...[4, 10, 16, 22, 28, 34, 40].flatMap((away) => [...around(away), ...corners(away * 0.6)]),
  ],
  state: NEARBY,
  town: NEARBY,
  water: [ON_THE_SPOT],
};

/** A label that wants to be at `spot`. */
export const wantedAt = (spot, kind, text) => ({
  ...measure(kind, text),
  spot,
  tries: TRIES[kind],
});

/** A town's or city's name, no farther from it than would mislead at this scale. */
export function townLabel(town, scale) {
  const wanted = wantedAt(town, town.kind, town.text);
  const farthest = Math.max(PAST_A_CLUSTER, FARTHEST_FROM_TOWN * scale);
  return town.kind === 'city'
    ? { ...wanted, tries: wanted.tries.filter((attempt) => attempt[2] <= farthest) }
    : wanted;
}

export const signLabel = (spot, zoom) => ({
  ...measureSign(spot.text, zoom),
  spot,
  tries: [ON_THE_SPOT],
});

/** A marked road's shield, if a sign has it. The road is lined with markers, so it may stand aside. */
export const markedShield = (spot, road) =>
  routesOn(spot.text).includes(road) ? [{ ...measure('route', road), spot, tries: NEARBY }] : [];

/** A state's name where it fits, else its postal code. Islands are named out at sea. */
export function stateLabel(state, scale) {
  const room = state.room * scale;
  const named = wantedAt(state, 'state', STATE_NAMES[state.stateCode]);
  if (named.width < 3.3 * room || OUTLYING_REGIONS.includes(state.stateCode)) return [named];
  const tries = NEARBY.filter(([, , away]) => away < room);
  return room > SMALLEST_STATE ? [{ ...wantedAt(state, 'state', state.stateCode), tries }] : [];
}

/**
 * Takes room for a label near `[x, y]`, and gives its `{ left, top, align }` or null. What stands
 * on the `screen` is named wholly on it, where there is a way. A state is otherwise left unnamed.
 */
export function placeNear({ kind, tries, width, height }, [x, y], room, screen) {
  const isOnScreen = (left, top, right, bottom) =>
    left >= screen[0] && top >= screen[1] && right <= screen[2] && bottom <= screen[3];
  let found = null;
  for (let index = 0; index < tries.length; index += 1) {
    const attempt = tries[index];
    const left = Math.round(x - width / 2 + attempt[0] * (width / 2 + attempt[2]));
    const top = Math.round(y - height / 2 + attempt[1] * (height / 2 + attempt[2]));
    if (!room.isFree(left, top + GAP, left + width, top + height - GAP)) continue;
    const isWhole = isOnScreen(left, top, left + width, top + height) || !isOnScreen(x, y, x, y);
    if (isWhole || (!found && kind !== 'state'))
      found = { left, top, align: ['right', 'center', 'left'][attempt[0] + 1] };
    if (isWhole) break;
  }
  if (found) {
    const { left, top } = found;
    room.take(left - GAP, top - GAP, left + width + GAP, top + height + GAP);
  }
  return found;
}
