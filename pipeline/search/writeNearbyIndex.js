import { toPoint } from '../../src/services/register/points.js';

const SCHEMA = `
  CREATE TABLE PlacePoint (pointRank INTEGER PRIMARY KEY, x INTEGER, y INTEGER, z INTEGER);

  -- A ball around some neighbouring places. Members are kept apart so that the balls scan quickly.
  CREATE TABLE PointGroup (id INTEGER PRIMARY KEY, x INTEGER, y INTEGER, z INTEGER, radius INTEGER);
  CREATE TABLE PointGroupMembers (id INTEGER PRIMARY KEY, ranks TEXT NOT NULL);
`;

const AXES = [0, 1, 2];

function extentsOf(members) {
  return AXES.map((axis) => {
    let [low, high] = [Infinity, -Infinity];
    for (const { point } of members) {
      low = Math.min(low, point[axis]);
      high = Math.max(high, point[axis]);
    }
    return { axis, middle: Math.floor((low + high) / 2), width: high - low };
  });
}

/** Halves the widest side of the members' box until each part is small or a single spot. */
function groupsOf(members, largest) {
  const extents = extentsOf(members);
  const { axis, middle, width } = extents.reduce((a, b) => (b.width > a.width ? b : a));
  if (members.length <= largest || width === 0) {
    return [{ members, centre: extents.map((extent) => extent.middle) }];
  }
  return [
    members.filter(({ point }) => point[axis] <= middle),
    members.filter(({ point }) => point[axis] > middle),
  ].flatMap((half) => groupsOf(half, largest));
}

export function writeNearbyIndex(database, places) {
  database.exec(SCHEMA);
  const points = places
    .filter(({ lat }) => Number.isFinite(lat))
    .map((place) => ({ rank: place.rank, point: toPoint(place).map(Math.round) }));
  if (points.length === 0) return;

  const insertPoint = database.prepare('INSERT INTO PlacePoint VALUES (?, ?, ?, ?)');
  const insertGroup = database.prepare('INSERT INTO PointGroup VALUES (?, ?, ?, ?, ?)');
  const insertMembers = database.prepare('INSERT INTO PointGroupMembers VALUES (?, ?)');
  points.forEach(({ rank, point }) => insertPoint.run(rank, ...point));

  // A query reads every ball and the members of a few, so this size balances the two.
  const largest = Math.sqrt(points.length) / 2;
  groupsOf(points, largest).forEach(({ members, centre }, id) => {
    const reachOf = ({ point }) => Math.hypot(...AXES.map((axis) => point[axis] - centre[axis]));
    const radius = members.reduce((furthest, member) => Math.max(furthest, reachOf(member)), 0);
    insertGroup.run(id, ...centre, Math.ceil(radius));
    insertMembers.run(id, JSON.stringify(members.map(({ rank }) => rank)));
  });
}
