import Database from 'better-sqlite3';
import { connectRegister } from '../src/services/register/registerConnection.js';

/** Opens a built register in Node, in the shape that the app's services expect. */
export function openRegisterFile(file) {
  const database = new Database(file, { readonly: true, fileMustExist: true });
  return connectRegister((sql) => {
    const statement = database.prepare(sql);
    return { all: (params) => statement.all(params), finalize: () => {} };
  });
}
