import startSqlite from '@sqlite.org/sqlite-wasm';
import sqliteWasm from '@sqlite.org/sqlite-wasm/sqlite3.wasm';
import { Asset } from 'expo-asset';
import manifest from '../../../assets/register/manifest.json';
import bundledRegister from '../../../assets/register/register.db';
import { connectRegister, READ_PRAGMAS } from './registerConnection.js';

async function fetchRegister() {
  const response = await fetch(Asset.fromModule(bundledRegister).uri);
  if (!response.ok) throw new Error(`The register did not load (status ${response.status}).`);
  return response.body.getReader();
}

/** Writes each piece into SQLite's memory as it arrives, so the file is never held twice. */
async function readIntoMemory(reader, wasm) {
  const pointer = wasm.alloc(manifest.bytes);
  const memory = wasm.heap8u().subarray(pointer, pointer + manifest.bytes);
  let filled = 0;
  for (let piece = await reader.read(); !piece.done; piece = await reader.read()) {
    memory.set(piece.value, filled);
    filled += piece.value.length;
  }
  if (filled < manifest.bytes) throw new Error('The register did not load whole.');
  return pointer;
}

function readRows(statement, params) {
  const names = statement.getColumnNames();
  const rows = [];
  try {
    if (params.length > 0) statement.bind(params);
    while (statement.step()) {
      const row = {};
      names.forEach((name, index) => (row[name] = statement.get(index)));
      rows.push(row);
    }
  } finally {
    statement.reset(true);
  }
  return rows;
}

/** Loads the register into the official SQLite build's memory: expo-sqlite has no FTS5 on the web. */
export async function openRegister() {
  const [{ capi, oo1, wasm }, reader] = await Promise.all([
    startSqlite({ locateFile: () => Asset.fromModule(sqliteWasm).uri }),
    fetchRegister(),
  ]);
  const database = new oo1.DB();
  database.checkRc(
    capi.sqlite3_deserialize(
      database,
      'main',
      await readIntoMemory(reader, wasm),
      manifest.bytes,
      manifest.bytes,
      capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_READONLY,
    ),
  );

  database.exec(READ_PRAGMAS);

  return connectRegister((sql) => {
    const statement = database.prepare(sql);
    return { all: (params) => readRows(statement, params), finalize: () => statement.finalize() };
  });
}
