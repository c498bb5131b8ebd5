import Database from 'better-sqlite3';
import { SHEETS } from '../../src/domain/ground/sheets.js';
import { pathsToHex } from '../../src/domain/ground/tilePaths.js';

const SCHEMA = `
  CREATE TABLE GroundTile (
    id INTEGER PRIMARY KEY,     -- see tileId
    paths BLOB NOT NULL,        -- see tilePaths.js
    names TEXT                  -- a row for each layer, from joinNames
  )`;

const TILES = `
  SELECT id, sheet, json_group_array(json_array(layer, path, names) ORDER BY rowid) AS pieces
  FROM Piece GROUP BY id ORDER BY id`;

/** Holds pieces of tiles in a temporary file, not in memory, until every county has been read. */
export function createTileStore() {
  const store = new Database('');
  store.exec('CREATE TABLE Piece (id INTEGER, sheet TEXT, layer TEXT, path TEXT, names TEXT)');
  const insert = store.prepare('INSERT INTO Piece VALUES (:id, :sheet, :layer, :path, :names)');

  function writeTo(database) {
    database.exec(SCHEMA);
    const write = database.prepare('INSERT INTO GroundTile VALUES (?, ?, ?)');
    for (const { id, sheet, pieces } of store.prepare(TILES).iterate()) {
      const layers = SHEETS[sheet].layers.map(({ name }) => name);
      const [paths, names] = [layers.map(() => ''), layers.map(() => '')];
      for (const [layer, path, lineNames] of JSON.parse(pieces)) {
        paths[layers.indexOf(layer)] += path;
        names[layers.indexOf(layer)] += lineNames;
      }
      write.run(id, Buffer.from(pathsToHex(paths), 'hex'), names.join('\n').trimEnd() || null);
    }
  }

  return {
    add: store.transaction((pieces) => pieces.forEach((piece) => insert.run(piece))),
    writeTo,
    close: () => store.close(),
  };
}
