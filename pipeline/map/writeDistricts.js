import { MAX_ZOOM, SMALLEST_DISTRICT } from '../../src/domain/map/settings.js';
import { boxOfPoints, projectRings, zoomToSpan } from '../../src/domain/map/mercator.js';

// Districts with one `fromZoom` are of one size within a factor of two, so those that can reach
// into a view are a short run of `minX`. That stands in for the R*Tree that phones lack.
const SCHEMA = `
  CREATE TABLE MapDistrict (
    fromZoom INTEGER NOT NULL,
    minX INTEGER NOT NULL,
    rank INTEGER NOT NULL,
    minY INTEGER NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    PRIMARY KEY (fromZoom, minX, rank)
  ) WITHOUT ROWID;
`;

export function writeDistricts(database, places) {
  database.exec(SCHEMA);
  const insert = database.prepare('INSERT INTO MapDistrict VALUES (?, ?, ?, ?, ?, ?)');
  for (const { rank, boundary } of places.filter((place) => place.boundary)) {
    const [left, top, right, bottom] = boxOfPoints(projectRings(boundary).flat());
    const [width, height] = [right - left, bottom - top];
    const fromZoom = Math.floor(zoomToSpan(Math.max(width, height, 1), SMALLEST_DISTRICT));
    insert.run(Math.max(0, Math.min(MAX_ZOOM, fromZoom)), left, rank, top, width, height);
  }
}
