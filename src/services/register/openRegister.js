import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import manifest from '../../../assets/register/manifest.json';
import bundledRegister from '../../../assets/register/register.db';
import { connectRegister, READ_PRAGMAS } from './registerConnection.js';

const COPY_NAME = `register-${manifest.md5}.db`;

const isExactCopy = (file) => file.exists && file.md5 === manifest.md5;
const isCompleteCopy = (file) => file.exists && file.size === manifest.bytes;

/** Empties the folder, which removes older releases' copies too, and copies the register in. */
async function copyRegister(folder) {
  if (folder.exists) folder.delete();
  folder.create({ intermediates: true });

  const asset = await Asset.fromModule(bundledRegister).downloadAsync();
  const partial = new File(folder, `${COPY_NAME}.partial`);
  await new File(asset.localUri).copy(partial);
  if (!isExactCopy(partial)) throw new Error('The copy of the register is incomplete.');
  partial.rename(COPY_NAME);
}

/**
 * Opens the phone's copy of the register, making it first where needed. It lives in the cache
 * folder to stay out of backups. `verify` reads the whole file, which is too slow for every start.
 */
export async function openRegister({ verify = false } = {}) {
  const folder = new Directory(Paths.cache, 'register');
  const isUsable = verify ? isExactCopy : isCompleteCopy;
  if (!isUsable(new File(folder, COPY_NAME))) await copyRegister(folder);

  const database = await openDatabaseAsync(
    COPY_NAME,
    // FTS5 owns statements of its own, which SQLite must be left to finalize.
    { useNewConnection: true, finalizeUnusedStatementsBeforeClosing: false },
    folder.uri,
  );
  await database.execAsync(READ_PRAGMAS);

  return connectRegister((sql) => {
    const statement = database.prepareSync(sql);
    return {
      all: (params) => statement.executeSync(params).getAllSync(),
      finalize: () => statement.finalizeSync(),
    };
  });
}
