import { TALLIED_FROM } from '../../src/domain/map/settings.js';

const INDEXES = `
  -- Finds a chosen place, the visited ones, or those of a topic or a list, in the tree.
  CREATE INDEX MapPointByRank ON MapPoint (rank);

  -- The places of each large cluster, summed by what the filters and layers can tell apart.
  CREATE TABLE MapTally (
    firstKey INTEGER NOT NULL,   -- this and lastKey are the cluster's run of cell keys
    lastKey INTEGER NOT NULL,
    kind TEXT NOT NULL,
    isLandmark INTEGER NOT NULL,
    isDistrict INTEGER NOT NULL,
    count INTEGER NOT NULL,
    cellKey INTEGER NOT NULL,    -- the lowest
    x INTEGER NOT NULL,          -- the mean
    y INTEGER NOT NULL,
    PRIMARY KEY (firstKey, lastKey, kind, isLandmark, isDistrict)
  ) WITHOUT ROWID;
  INSERT INTO MapTally
    SELECT firstKey, lastKey, kind, isLandmark, isDistrict,
      count(*), min(cellKey), round(avg(x)), round(avg(y))
    FROM (SELECT DISTINCT firstKey, firstKey + count - 1 AS lastKey FROM MapCluster
      WHERE count >= ${TALLIED_FROM})
    CROSS JOIN MapPoint ON cellKey BETWEEN firstKey AND lastKey
    GROUP BY 1, 2, 3, 4, 5;

  -- Styles are too many to tally, and each is rare enough to be read place by place.
  CREATE TABLE MapStyle (
    style TEXT NOT NULL,
    cellKey INTEGER NOT NULL,
    PRIMARY KEY (style, cellKey)
  ) WITHOUT ROWID;
  INSERT INTO MapStyle
    SELECT value, cellKey FROM PlaceTag CROSS JOIN MapPoint ON rank = placeRank WHERE field = 'style';
`;

/** What lets a filtered view be counted without reading every place in it. */
export function writeFilterIndexes(database) {
  database.exec(INDEXES);
}
