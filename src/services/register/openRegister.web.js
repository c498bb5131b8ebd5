import startSqlite from '@sqlite.org/sqlite-wasm';
import sqliteWasm from '@sqlite.org/sqlite-wasm/sqlite3.wasm';
import { Asset } from 'expo-asset';
import { GROUND_FILE, REGISTER_FILE } from './bundledFiles.js';
import { connectRegister, READ_PRAGMAS } from './registerConnection.js';

async function fetchFile({ name, module }, options) {
  const response = await fetch(Asset.fromModule(module).uri, options);
  if (!response.ok) throw new Error(`The ${name} did not load (status ${response.status}).`);
  return response;
}

/** Writes each piece into SQLite's memory as it arrives, so the file is never held twice. */
async function readIntoMemory(reader, wasm, { name, bytes }) {
  const pointer = wasm.alloc(bytes);
  let filled = 0;
  try {
    for (let piece = await reader.read(); !piece.done; piece = await reader.read()) {
      // A query between two pieces may grow the memory, which ends every earlier view of it.
      wasm
        .heap8u()
        .subarray(pointer, pointer + bytes)
        .set(piece.value, filled);
      filled += piece.value.length;
    }
    if (filled < bytes) throw new Error(`The ${name} did not load whole.`);
  } catch (error) {
    wasm.dealloc(pointer);
    throw error;
  }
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

async function openInMemory(bundled, starting, streaming) {
  const [{ capi, oo1, wasm }, stream] = await Promise.all([starting, streaming]);
  const pointer = await readIntoMemory(stream.getReader(), wasm, bundled);
  const database = new oo1.DB();
  database.checkRc(
    capi.sqlite3_deserialize(
      database,
      'main',
      pointer,
      bundled.bytes,
      bundled.bytes,
      capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_READONLY,
    ),
  );

  database.exec(READ_PRAGMAS);

  return connectRegister((sql) => {
    const statement = database.prepare(sql);
    return { all: (params) => readRows(statement, params), finalize: () => statement.finalize() };
  });
}

/**
 * Loads the register into the official SQLite build's memory, as expo-sqlite has no FTS5 on the
 * web, and offers `openGround()` to do the same for the ground.
 */
export async function openRegister() {
  const starting = startSqlite({ locateFile: () => Asset.fromModule(sqliteWasm).uri });
  const registerStream = fetchFile(REGISTER_FILE).then(({ body }) => body);
  // The smaller file arrives meanwhile, so a signal lost once Browse is up does not cost the map.
  const fetchGround = async () => (await fetchFile(GROUND_FILE, { priority: 'low' })).blob();
  let early = fetchGround().catch(() => null);

  async function streamGround() {
    const blob = (await early) ?? (await fetchGround());
    early = null;
    return blob.stream();
  }

  const register = await openInMemory(REGISTER_FILE, starting, registerStream);
  return { ...register, openGround: () => openInMemory(GROUND_FILE, starting, streamGround()) };
}
