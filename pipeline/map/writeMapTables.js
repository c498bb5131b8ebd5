import { project } from '../../src/domain/map/mercator.js';
import { roughStateRings } from '../basemap/readShores.js';
import { writeClusters } from './writeClusters.js';
import { writeDistricts } from './writeDistricts.js';
import { writeFilterIndexes } from './writeFilterIndexes.js';
import { writeRegions } from './writeRegions.js';

export function writeMapTables(database, { places }) {
  const points = places
    .filter(({ lat }) => Number.isFinite(lat))
    .map((place) => ({ place, ...project(place) }));

  writeClusters(database, points);
  writeFilterIndexes(database);
  writeDistricts(database, places);
  writeRegions(database, points, Object.fromEntries(roughStateRings()));
}
