import { LAST_LEVEL, mergeCrowded, spacingAt } from '../../src/domain/map/clustering.js';
import { WORLD } from '../../src/domain/map/mercator.js';

const SCHEMA = `
  -- Cell keys follow the tree of clusters, so the places of any cluster are one run of keys.
  CREATE TABLE MapPoint (
    cellKey INTEGER PRIMARY KEY,
    x INTEGER NOT NULL,
    y INTEGER NOT NULL,
    aloneAt INTEGER NOT NULL,    -- the level from which it has a pin of its own
    rank INTEGER NOT NULL,       -- this and the rest repeat Place, so that filters need no join
    isLandmark INTEGER NOT NULL,
    isDistrict INTEGER NOT NULL,
    rareKind TEXT,               -- null for a building, which most places are
    kind TEXT GENERATED ALWAYS AS (coalesce(rareKind, 'building')) VIRTUAL
  );
  CREATE TABLE MapCluster (
    depth INTEGER NOT NULL,      -- 0 for the root, which is always open
    firstKey INTEGER NOT NULL,
    count INTEGER NOT NULL,
    loose INTEGER NOT NULL,      -- its first places, which are in none of its smaller clusters
    opensAt INTEGER NOT NULL,    -- the level from which its parts are shown in its place
    east INTEGER NOT NULL,       -- from the cluster that it is part of: small numbers take less room
    south INTEGER NOT NULL,
    reach INTEGER NOT NULL,      -- none of its places is farther than this in x or in y
    PRIMARY KEY (depth, firstKey)
  ) WITHOUT ROWID;
`;

/** Merges from the closest level outwards, and returns the root. */
function buildTree(points) {
  let markers = points.map((point) => ({ x: point.x, y: point.y, count: 1, point }));
  for (let level = LAST_LEVEL; level >= 0; level -= 1) {
    const opensAt = level + 1;
    const partsOf = (marker) => (marker.opensAt === opensAt ? marker.parts : [marker]);
    // The largest go first, so that clusters settle on cities rather than between them.
    markers.sort((a, b) => b.count - a.count);
    markers = mergeCrowded(markers, spacingAt(level), (a, b) => {
      const parts = partsOf(a);
      for (const part of partsOf(b)) parts.push(part);
      return { opensAt, parts };
    });
  }
  return { x: WORLD / 2, y: WORLD / 2, count: points.length, opensAt: 0, parts: markers };
}

/** `points` are `{ x, y, place }`. */
export function writeClusters(database, points) {
  database.exec(SCHEMA);
  const insertPoint = database.prepare('INSERT INTO MapPoint VALUES (?, ?, ?, ?, ?, ?, ?, ?)');
  const insertCluster = database.prepare('INSERT INTO MapCluster VALUES (?, ?, ?, ?, ?, ?, ?, ?)');
  const written = [];

  function writePoint({ x, y, place }, aloneAt) {
    const { rank, isLandmark, isDistrict, kind } = place;
    const flags = [isLandmark, isDistrict].map(Number);
    insertPoint.run(
      written.length,
      x,
      y,
      aloneAt,
      rank,
      ...flags,
      kind === 'building' ? null : kind,
    );
    written.push({ x, y });
  }

  function writeCluster({ x, y, count, opensAt, parts }, depth, origin) {
    const firstKey = written.length;
    for (const part of parts) if (part.point) writePoint(part.point, opensAt);
    const loose = written.length - firstKey;
    for (const part of parts) if (!part.point) writeCluster(part, depth + 1, { x, y });

    let reach = 0;
    for (let key = firstKey; key < written.length; key += 1) {
      reach = Math.max(reach, Math.abs(written[key].x - x), Math.abs(written[key].y - y));
    }
    insertCluster.run(depth, firstKey, count, loose, opensAt, x - origin.x, y - origin.y, reach);
  }

  writeCluster(buildTree(points), 0, { x: 0, y: 0 });
}
