import startSqlite from '@sqlite.org/sqlite-wasm';
import sqliteWasm from '@sqlite.org/sqlite-wasm/sqlite3.wasm';
import { Asset } from 'expo-asset';
import bundledRegister from '../../../assets/register/register.db';
import { connectRegister, READ_PRAGMAS } from './registerConnection.js';

async function fetchRegisterBytes() {
  const response = await fetch(Asset.fromModule(bundledRegister).uri);
  if (!response.ok) throw new Error(`The register did not load (status ${response.status}).`);
  return new Uint8Array(await response.arrayBuffer());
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
  const [{ capi, oo1, wasm }, bytes] = await Promise.all([
    startSqlite({ locateFile: () => Asset.fromModule(sqliteWasm).uri }),
    fetchRegisterBytes(),
  ]);
  const database = new oo1.DB();
  database.checkRc(
    capi.sqlite3_deserialize(
      database,
      'main',
      wasm.allocFromTypedArray(bytes),
      bytes.length,
      bytes.length,
      capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_READONLY,
    ),
  );

  database.exec(READ_PRAGMAS);

  return connectRegister((sql) => {
    const statement = database.prepare(sql);
    return { all: (params) => readRows(statement, params), finalize: () => statement.finalize() };
  });
}
