import { OUTLYING_REGIONS } from './settings.js';
import { STATE_NAMES } from '../../data/states.js';
import { CHOSEN_PIN_SIZE, CHOSEN_RING, clusterSize, PIN_SIZE } from './markers.js';
import { scaleAt } from './mercator.js';

// Text is not measured: `letter` is a generous width for one character of each kind of label.
export const LABEL_METRICS = {
  place: { size: 12, line: 14, letter: 6.7 },
  state: { size: 11, line: 14, letter: 9.4 },
  city: { size: 14, line: 18, letter: 8.2 },
  town: { size: 12, line: 15, letter: 7 },
};

const FIRST_PLACE_NAME_ZOOM = 15;
const WIDEST_PLACE_NAME = 128;
const SMALLEST_STATE = 7;
const PLACES_IN_A_CITY = 60;
const GAP = 2;

// Where to try a label, in order. Each is [side across, side down, points away from its spot].
const FARTHEST = 24;
const beside = (away) => [
  [1, 0, away],
  [-1, 0, away],
];
const around = (away) => [[0, 1, away], [0, -1, away], ...beside(away)];
const ON_THE_SPOT = [[0, 0, 0], ...[8, 17, FARTHEST].flatMap(around)];
const PAST_A_PIN = CHOSEN_PIN_SIZE / 2 + CHOSEN_RING + GAP;
const BESIDE_A_PIN = [...beside(PAST_A_PIN), [0, 1, PAST_A_PIN], [0, -1, PAST_A_PIN]];

function measured(kind, text, spot, tries) {
  const { letter, line } = LABEL_METRICS[kind];
  const fullWidth = Math.ceil(text.length * letter) + 12;
  const lines = kind === 'place' && fullWidth > WIDEST_PLACE_NAME ? 2 : 1;
  const width = lines === 1 ? fullWidth : WIDEST_PLACE_NAME;
  return { kind, text, spot, tries, lines, width, height: lines * line };
}

/** A state's name where it fits, else its postal code. Islands are named out at sea. */
function stateLabel(state, scale) {
  const room = state.room * scale;
  const named = measured('state', STATE_NAMES[state.stateCode], state, ON_THE_SPOT);
  if (named.width < 3.3 * room || OUTLYING_REGIONS.includes(state.stateCode)) return [named];
  const tries = ON_THE_SPOT.filter(([, , away]) => away < room);
  return room > SMALLEST_STATE ? [measured('state', state.stateCode, state, tries)] : [];
}

const touches = (box, left, top, right, bottom) =>
  box[0] < right && box[2] > left && box[1] < bottom && box[3] > top;

function findRoom({ tries, width, height }, x, y, taken) {
  const [across, down] = [width + FARTHEST + GAP, height + FARTHEST + GAP];
  const nearby = taken.filter((box) => touches(box, x - across, y - down, x + across, y + down));
  for (const [side, level, away] of tries) {
    const left = Math.round(x - width / 2 + side * (width / 2 + away));
    const top = Math.round(y - height / 2 + level * (height / 2 + away));
    if (!nearby.some((box) => touches(box, left, top, left + width, top + height))) {
      return { left, top, align: ['right', 'center', 'left'][side + 1] };
    }
  }
  return null;
}

/**
 * Names pins, states and towns, in that order, wherever a name touches no marker and no other name.
 * Labels are `{ key, kind, text, lines, align, left, top, width, height }`, in points from the
 * corner of the box.
 */
export function layOutLabels({ box, zoom }, { clusters, pins, states, towns }) {
  const scale = scaleAt(zoom);
  const pointOf = ({ x, y }) => [(x - box[0]) * scale, (y - box[1]) * scale];
  const taken = [...clusters, ...pins].map((marker) => {
    const [x, y] = pointOf(marker);
    const radius = (marker.count ? clusterSize(marker.count) : PIN_SIZE) / 2 + GAP;
    return [x - radius, y - radius, x + radius, y + radius];
  });

  const namedPins = zoom >= FIRST_PLACE_NAME_ZOOM ? [...pins] : [];
  namedPins.sort((a, b) => b.isLandmark - a.isLandmark || a.key - b.key);
  const wanted = [
    ...namedPins.map((pin) => measured('place', pin.name, pin, BESIDE_A_PIN)),
    ...states.flatMap((state) => stateLabel(state, scale)),
    ...towns.map((town) =>
      measured(town.count >= PLACES_IN_A_CITY ? 'city' : 'town', town.name, town, ON_THE_SPOT),
    ),
  ];

  return wanted.flatMap((label) => {
    const { kind, text, lines, width, height, spot } = label;
    const room = findRoom(label, ...pointOf(spot), taken);
    if (!room) return [];
    const { left, top, align } = room;
    taken.push([left - GAP, top - GAP, left + width + GAP, top + height + GAP]);
    return {
      key: `${kind} ${spot.x} ${spot.y}`,
      kind,
      text,
      lines,
      align,
      left,
      top,
      width,
      height,
    };
  });
}
