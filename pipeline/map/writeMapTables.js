import { project } from '../../src/domain/map/mercator.js';
import { readOutlines } from './readOutlines.js';
import { writeClusters } from './writeClusters.js';
import { writeDistricts } from './writeDistricts.js';
import { writeFilterIndexes } from './writeFilterIndexes.js';
import { writeRegions } from './writeRegions.js';
import { writeTiles } from './writeTiles.js';

export function writeMapTables(database, { places }) {
  const points = places
    .filter(({ lat }) => Number.isFinite(lat))
    .map((place) => ({ place, ...project(place) }));
  const { layers, stateRings } = readOutlines();

  writeClusters(database, points);
  writeFilterIndexes(database);
  writeDistricts(database, places);
  writeRegions(database, points, stateRings);
  writeTiles(database, layers);
}
