import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { buildRegister } from '../../pipeline/buildRegister.js';
import { assemblePlaces } from '../../pipeline/places/assemblePlaces.js';
import { readSource } from '../../pipeline/source/readSource.js';

// The ground has tests of its own, and cutting it would take most of each build.
jest.mock('../../pipeline/basemap/buildGround.js', () => {
  const { writeDatabase } = jest.requireActual('../../pipeline/writeDatabase.js');
  const writeBlank = (database) => {
    database.exec('CREATE TABLE Ground (hasTrueShores)');
    return [];
  };
  return { buildGround: async () => writeDatabase(writeBlank) };
});

const folders = [];
afterAll(() => folders.forEach((dir) => rmSync(dir, { recursive: true })));

const DEFAULT_ROW = {
  'Ref#': '70000001',
  'Property Name': 'Town Hall',
  Status: 'Listed',
  'Restricted Address': 'FALSE',
  'Category of Property': 'BUILDING',
  State: 'KANSAS',
  'City ': 'Salina',
  'Street & Number': '',
  'Listed Date': '1970-03-04',
  'NHL Designated Date': '',
};

export function toGrid(changes) {
  const rows = changes.map((change) => ({ ...DEFAULT_ROW, ...change }));
  const header = [...new Set(rows.flatMap(Object.keys))];
  return [header, ...rows.map((row) => header.map((heading) => row[heading] ?? ''))];
}

export const toCsv = (rows, separator = ',') =>
  toGrid(rows)
    .map((cells) => `${cells.map((cell) => `"${cell}"`).join(separator)}\n`)
    .join('');

export const feature = (id, type, coordinates, properties) => ({
  properties: { NRIS_Refnum: id, ...properties },
  geometry: { type, coordinates },
});

export function makeFolder(files = {}) {
  const dir = mkdtempSync(join(tmpdir(), 'register-'));
  folders.push(dir);
  for (const [name, content] of Object.entries(files)) {
    if (content !== null) writeFileSync(join(dir, name), content);
  }
  return dir;
}

export const makeSource = ({ rows = [{}], points = [], polygons = [], files }) =>
  makeFolder({
    'listed.csv': toCsv(rows),
    'points.geojson': JSON.stringify({ features: points }),
    'polygons.geojson': JSON.stringify({ features: polygons }),
    ...files,
  });

export async function buildFolder(dir, file = join(makeFolder(), 'register.db')) {
  const report = await buildRegister(dir, file);
  const database = new Database(file);
  const places = database.prepare('SELECT * FROM Place ORDER BY id').all();
  const about = JSON.parse(database.prepare('SELECT json FROM About').pluck().get());
  database.close();
  return { file, report, places, about };
}

export const build = (source) => buildFolder(makeSource(source));

/** The places as a build would write them, for tests that need no database. */
export const assembleFolder = async (dir) => assemblePlaces(await readSource(dir));
export const assemble = (source) => assembleFolder(makeSource(source));
