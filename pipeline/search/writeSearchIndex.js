import { writeFilterTables } from './writeFilterTables.js';
import { writeNearbyIndex } from './writeNearbyIndex.js';
import { writeTextIndex } from './writeTextIndex.js';

/** The tables behind Search, Near me and the filter chips. */
export function writeSearchIndex(database, { places }) {
  writeTextIndex(database, places);
  writeNearbyIndex(database, places);
  writeFilterTables(database);
}
