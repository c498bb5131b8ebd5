import { existsSync } from 'node:fs';
import Database from 'better-sqlite3';
import { connectRegister, READ_PRAGMAS } from '../src/services/register/registerConnection.js';
import { groundFileOf } from './basemap/groundFile.js';
import { InputError } from './InputError.js';

function openFile(file, kind, table) {
  if (!existsSync(file)) throw new InputError(`${file} is missing. Run "build" first.`);
  let database;
  try {
    database = new Database(file, { readonly: true });
    database.exec(READ_PRAGMAS);
    database.prepare(`SELECT * FROM ${table}`).get();
  } catch (error) {
    database?.close();
    throw new InputError(`${file} is not a ${kind} database (${error.message}).`);
  }
  return connectRegister((sql) => {
    const statement = database.prepare(sql);
    return { all: (params) => statement.all(params), finalize: () => {} };
  });
}

/**
 * Opens a built register in Node, in the shape that the app's services expect. Its `ground` is
 * opened when it is first read.
 */
export function openRegisterFile(file) {
  let ground;
  return {
    ...openFile(file, 'register', 'About'),
    get ground() {
      return (ground ??= openFile(groundFileOf(file), 'ground', 'Ground'));
    },
  };
}
