import { writeFilterTables } from './writeFilterTables.js';
import { writeNearbyIndex } from './writeNearbyIndex.js';
import { writeTextIndex } from './writeTextIndex.js';

/** The tables behind Search, Near me and the filter chips. docs/search.md describes them. */
export function writeSearchIndex(database, { places }) {
  writeTextIndex(database, places);
  writeNearbyIndex(database, places);
  writeFilterTables(database);
}
