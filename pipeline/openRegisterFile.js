import { existsSync } from 'node:fs';
import Database from 'better-sqlite3';
import { connectRegister, READ_PRAGMAS } from '../src/services/register/registerConnection.js';
import { InputError } from './InputError.js';

function openDatabase(file) {
  if (!existsSync(file)) throw new InputError(`${file} is missing. Run "build" first.`);
  let database;
  try {
    database = new Database(file, { readonly: true });
    database.exec(READ_PRAGMAS);
    database.prepare('SELECT json FROM About').get();
    return database;
  } catch (error) {
    database?.close();
    throw new InputError(`${file} is not a register database (${error.message}).`);
  }
}

/** Opens a built register in Node, in the shape that the app's services expect. */
export function openRegisterFile(file) {
  const database = openDatabase(file);
  return connectRegister((sql) => {
    const statement = database.prepare(sql);
    return { all: (params) => statement.all(params), finalize: () => {} };
  });
}
