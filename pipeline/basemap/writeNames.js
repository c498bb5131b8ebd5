import { median, sortBy } from 'es-toolkit';
import polylabel from 'polylabel';
import { signedArea, simplifyLine } from '../../src/domain/ground/plane.js';
import {
  FIRST_TRACED_SHIELD_ZOOM,
  SHIELD_ZOOMS,
  signOf,
  toRoadTag,
} from '../../src/domain/ground/routes.js';
import { TILE_EXTENT } from '../../src/domain/ground/sheets.js';
import { pathsToHex } from '../../src/domain/ground/tilePaths.js';
import { boxOfPoints, project, scaleAt, zoomToSpan } from '../../src/domain/map/mercator.js';
import { groupBy } from '../collections.js';
import { BIG_CITIES } from './bigCities.js';
import { toPath } from './cutTiles.js';

const SCHEMA = `
  CREATE TABLE GroundName (
    fromZoom INTEGER NOT NULL,
    x INTEGER NOT NULL,
    y INTEGER NOT NULL,
    rank INTEGER NOT NULL,      -- the lower, the sooner it is given room
    kind TEXT NOT NULL,         -- city, town, water or route
    text TEXT NOT NULL,
    PRIMARY KEY (fromZoom, x, y, rank)
  ) WITHOUT ROWID;
  CREATE TABLE GroundState (
    stateCode TEXT PRIMARY KEY,
    x INTEGER NOT NULL,         -- where its name goes
    y INTEGER NOT NULL,
    room INTEGER NOT NULL,      -- from there to its nearest edge
    minX INTEGER NOT NULL,
    minY INTEGER NOT NULL,
    unit REAL NOT NULL,
    outline BLOB NOT NULL       -- a path from (minX, minY), packed as a tile's is
  );
`;

// A name is drawn from the zoom at which it ranks first in a square this many points wide.
const CELLS = { town: () => 90, route: (zoom) => (zoom < 8 ? 60 : 170), water: () => 260 };
const TOWN_ZOOMS = { from: 5, last: 13 };
const LAST_WATER_ZOOM = 17;
const LEAST_WATER_ROOM = 12;
const BIGGEST_CITIES = 16;

/** Gives each name that ever wins its square the first zoom, from its own `from`, at which it does. */
function thinOut(names, cellPoints, lastZoom) {
  const placed = new Map();
  for (let zoom = 0; zoom <= lastZoom; zoom += 1) {
    const side = cellPoints(zoom) / scaleAt(zoom);
    const cellOf = ({ x, y }) => Math.floor(x / side) * 2 ** 20 + Math.floor(y / side);
    const taken = new Set([...placed.keys()].map(cellOf));
    for (const name of names) {
      if (name.from > zoom || (name.kind !== 'city' && taken.has(cellOf(name)))) continue;
      if (!placed.has(name)) placed.set(name, zoom);
      taken.add(cellOf(name));
    }
  }
  return [...placed].map(([name, fromZoom]) => ({ ...name, fromZoom }));
}

/** Each town at the middle of its places, leaving out those only near it if it has others. */
function nameTowns(places) {
  const named = places.filter(({ city, lat }) => city && Number.isFinite(lat));
  const towns = [...groupBy(named, ({ city, stateCode }) => `${city} ${stateCode}`)].map(
    ([key, all]) => {
      const within = all.filter(({ isVicinity }) => !isVicinity);
      const points = (within.length > 0 ? within : all).map(project);
      const [x, y] = ['x', 'y'].map((axis) => median(points.map((point) => point[axis])));
      const size = BIG_CITIES.indexOf(key);
      const standing =
        size < 0
          ? { kind: 'town', from: TOWN_ZOOMS.from, order: -within.length }
          : { kind: 'city', from: size < BIGGEST_CITIES ? 4 : 5, order: size };
      return { x, y, text: all[0].city, ...standing };
    },
  );
  return thinOut(sortBy(towns, ['kind', 'order']), CELLS.town, TOWN_ZOOMS.last);
}

/** Shields for the zooms at which the screen holds too much road to trace. */
function nameRoutes(highways) {
  const lastZoom = Math.floor(FIRST_TRACED_SHIELD_ZOOM) - 1;
  const numbered = highways
    .map((highway) => ({ ...highway, text: signOf(toRoadTag(highway)) }))
    .filter(({ text }) => text);
  const spots = sortBy(numbered, ['rank', ({ line }) => -line.length]).flatMap(
    ({ text, rank, line }) => {
      const corners = simplifyLine(line, 1 / scaleAt(lastZoom));
      const inner = corners.length > 2 ? corners.slice(1, -1) : [line[line.length >> 1]];
      const from = SHIELD_ZOOMS[rank - 1];
      return inner.map(([x, y]) => ({ x, y, text, kind: 'route', from }));
    },
  );
  return thinOut(spots, CELLS.route, lastZoom);
}

function nameWaters(waters) {
  const names = sortBy(waters, [({ room }) => -room]).map(({ name, x, y, room }) => {
    const from = Math.ceil(zoomToSpan(Math.max(room, 1), LEAST_WATER_ROOM));
    return { x, y, text: name, kind: 'water', from };
  });
  return thinOut(names, CELLS.water, LAST_WATER_ZOOM);
}

function writeStates(database, stateRings) {
  const insert = database.prepare('INSERT INTO GroundState VALUES (?, ?, ?, ?, ?, ?, ?, ?)');
  for (const [stateCode, exactRings] of stateRings) {
    const box = boxOfPoints(exactRings.flat());
    const unit = Math.max(box[2] - box[0], box[3] - box[1]) / TILE_EXTENT;
    const rings = exactRings.map((ring) => simplifyLine(ring, 2 * unit));
    const [largest] = sortBy(rings, [(ring) => -signedArea(ring)]);
    const spot = polylabel([largest], 50 * unit);
    const label = [spot[0], spot[1], spot.distance].map(Math.round);
    const path = rings.map((ring) => toPath(ring, box, unit, true) ?? '').join('');
    insert.run(stateCode, ...label, box[0], box[1], unit, Buffer.from(pathsToHex([path]), 'hex'));
  }
}

/** The names that stand at a point, and each state's outline. Streets carry their own names. */
export function writeNames(database, { places, highways, waters, stateRings }) {
  database.exec(SCHEMA);
  writeStates(database, stateRings);
  const insert = database.prepare('INSERT INTO GroundName VALUES (?, ?, ?, ?, ?, ?)');
  for (const names of [nameTowns(places), nameRoutes(highways), nameWaters(waters)]) {
    names.forEach(({ fromZoom, x, y, kind, text, order }, index) => {
      const rank = kind === 'city' ? order - BIG_CITIES.length : index;
      insert.run(fromZoom, Math.round(x), Math.round(y), rank, kind, text);
    });
  }
}
