import { clusterSize, PIN_SIZE } from '../map/markers.js';
import { scaleAt } from '../map/mercator.js';
import { layOutLines } from './lineLabels.js';
import {
  markedShield,
  placeNear,
  signLabel,
  stateLabel,
  townLabel,
  wantedAt,
} from './pointLabels.js';
import { createRoom } from './room.js';
import { splitSign } from './shields.js';

const FIRST_PLACE_NAME_ZOOM = 15;
const ROUND_A_MARKER = 2;
// In points. No small town is named this near to a big city that found no room for its own name.
const CITY_SHADOW = 90;

const MOST_SHIELDS = 16;
// In points, between two shields and between two of one route.
const SHIELDS_APART = { any: 75, same: 130 };

function placeShields(shields, place, scale) {
  const placed = [];
  return shields.flatMap((shield) => {
    if (placed.length >= MOST_SHIELDS) return [];
    const isCrowded = placed.some(({ text, spot: { x, y } }) => {
      const apart = Math.hypot(shield.spot.x - x, shield.spot.y - y) * scale;
      return apart < SHIELDS_APART[text === shield.text ? 'same' : 'any'];
    });
    const labels = isCrowded ? [] : place([shield]);
    if (labels.length > 0) placed.push(shield);
    return labels;
  });
}

/**
 * Gives names room where they touch no marker and no other name: big cities first, then main roads, pins,
 * streets, states, shields, towns and water. Labels are `{ key, kind, text, lines, align, left,
 * top, width, height, angle? }`, in points from the corner of the box.
 */
export function layOutLabels({ box, zoom, screen = box, hidden = [], markedRoad }, found) {
  const { clusters, pins, states = [], names = [], mainRoads = [], sideStreets = [] } = found;
  const scale = scaleAt(zoom);
  const pointOf = ({ x, y }) => [(x - box[0]) * scale, (y - box[1]) * scale];
  const inPoints = (edges) => edges.map((edge, index) => (edge - box[index % 2]) * scale);
  const onCanvas = inPoints(screen);
  const room = createRoom(...pointOf({ x: box[2], y: box[3] }));
  for (const part of hidden) room.take(...inPoints(part));
  for (const marker of [...clusters, ...pins]) {
    const size = marker.count ? clusterSize(marker.count) : PIN_SIZE;
    room.takeDisc(...pointOf(marker), size / 2 + ROUND_A_MARKER);
  }

  const unnamedCities = [];
  const place = (wanted) =>
    wanted.flatMap((label) => {
      const { kind, text, lines, width, height, shields, spot } = label;
      const placed = placeNear(label, pointOf(spot), room, onCanvas);
      if (!placed && kind === 'city') unnamedCities.push(spot);
      if (!placed) return [];
      const key = `${kind} ${spot.x} ${spot.y}`;
      return { key, kind, text, lines, width, height, shields, ...placed };
    });
  const ofKind = (wanted) => names.filter(({ kind }) => kind === wanted);
  const towns = (kind) => ofKind(kind).map((town) => townLabel(town, scale));
  const signs = [
    ...(markedRoad ? ofKind('route').flatMap((sign) => markedShield(sign, markedRoad.road)) : []),
    ...ofKind('route').map((sign) => signLabel(sign, zoom)),
  ];
  const isInShadow = ({ spot }) =>
    unnamedCities.some(({ x, y }) => Math.hypot(spot.x - x, spot.y - y) * scale < CITY_SHADOW);

  const namedPins = zoom >= FIRST_PLACE_NAME_ZOOM ? [...pins] : [];
  namedPins.sort((a, b) => b.isLandmark - a.isLandmark || a.key - b.key);
  return [
    ...place(towns('city')),
    ...layOutLines(mainRoads, { box, screen, scale }, room),
    ...place(namedPins.map((pin) => wantedAt(pin, 'place', pin.name))),
    ...layOutLines(sideStreets, { box, screen, scale }, room),
    ...place(states.flatMap((state) => stateLabel(state, scale))),
    ...placeShields(signs, place, scale),
    ...place(towns('town').filter((town) => !isInShadow(town))),
    ...place(ofKind('water').map((name) => wantedAt(name, 'water', name.text))),
  ].flatMap(splitSign);
}
