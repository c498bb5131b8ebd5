import polylabel from 'polylabel';
import { boxOfPoints, scaleAt } from '../../src/domain/map/mercator.js';
import { encodePath, rescaleLines } from '../../src/domain/map/paths.js';
import { groupBy } from '../collections.js';

const SCHEMA = `
  CREATE TABLE MapState (
    stateCode TEXT PRIMARY KEY,
    x INTEGER NOT NULL,         -- where its name goes
    y INTEGER NOT NULL,
    room INTEGER NOT NULL,      -- from there to its nearest edge
    minX INTEGER NOT NULL,
    minY INTEGER NOT NULL,
    maxX INTEGER NOT NULL,
    maxY INTEGER NOT NULL,
    outlineUnit REAL NOT NULL,
    outline TEXT NOT NULL       -- an SVG path from (minX, minY), in units of outlineUnit
  );
  CREATE TABLE MapTown (
    fromZoom INTEGER NOT NULL,
    x INTEGER NOT NULL,
    y INTEGER NOT NULL,
    name TEXT NOT NULL,
    count INTEGER NOT NULL,
    PRIMARY KEY (fromZoom, x, y)
  ) WITHOUT ROWID;
`;

const OUTLINE_EXTENT = 600;
const OUTLINE_STEP = 4;
// A town is named from the zoom at which it has the most places in a square this many points wide.
const TOWN_CELL = 100;
const [FIRST_TOWN_ZOOM, LAST_TOWN_ZOOM] = [5, 13];

const median = (numbers) => numbers.sort((a, b) => a - b)[numbers.length >> 1];

function roomiestSpot(rings, precision) {
  const spots = rings.map((ring) => polylabel([ring], precision));
  const spot = spots.reduce((best, each) => (each.distance > best.distance ? each : best));
  return [spot[0], spot[1], spot.distance];
}

function writeStates(database, points, stateRings) {
  const insert = database.prepare('INSERT INTO MapState VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)');
  const pointsByState = groupBy(points, ({ place }) => place.stateCode);
  for (const [stateCode, rings] of Object.entries(stateRings)) {
    // The Minor Outlying Islands have no outline, only places.
    const positions = (pointsByState.get(stateCode) ?? []).map(({ x, y }) => [x, y]);
    const corners = [...rings.flat(), ...positions];
    if (corners.length === 0) continue;

    const box = boxOfPoints(corners);
    const unit = Math.max(box[2] - box[0], box[3] - box[1], 1) / OUTLINE_EXTENT;
    const label = rings.length > 0 ? roomiestSpot(rings, unit * 8) : [...corners[0], 0];
    const outline = encodePath(rescaleLines(rings, box, 1 / unit), OUTLINE_STEP);
    insert.run(stateCode, ...label.map(Math.round), ...box, unit, outline);
  }
}

/** Each town at the middle of its places, leaving out those only near it if it has others. */
function townsOf(points) {
  const named = points.filter(({ place }) => place.city);
  return [...groupBy(named, ({ place }) => place.stateCode + place.city).values()].map((all) => {
    const within = all.filter(({ place }) => !place.isVicinity);
    const central = within.length > 0 ? within : all;
    const [x, y] = ['x', 'y'].map((axis) => median(central.map((point) => point[axis])));
    return { x, y, name: all[0].place.city, count: all.length, fromZoom: null };
  });
}

function writeTowns(database, points) {
  const insert = database.prepare('INSERT INTO MapTown VALUES (?, ?, ?, ?, ?)');
  const towns = townsOf(points).sort((a, b) => b.count - a.count);
  for (let zoom = FIRST_TOWN_ZOOM; zoom <= LAST_TOWN_ZOOM; zoom += 1) {
    const side = TOWN_CELL / scaleAt(zoom);
    const taken = new Set();
    for (const town of towns) {
      const cell = `${Math.floor(town.x / side)} ${Math.floor(town.y / side)}`;
      if (!taken.has(cell) && town.fromZoom === null) {
        town.fromZoom = zoom;
        insert.run(zoom, town.x, town.y, town.name, town.count);
      }
      taken.add(cell);
    }
  }
}

export function writeRegions(database, points, stateRings) {
  database.exec(SCHEMA);
  writeStates(database, points, stateRings);
  writeTowns(database, points);
}
