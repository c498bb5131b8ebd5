import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { GROUND_FILE, REGISTER_FILE } from './bundledFiles.js';
import { connectRegister, READ_PRAGMAS } from './registerConnection.js';

const isExactCopy = (file, { md5 }) => file.exists && file.md5 === md5;
const isCompleteCopy = (file, { bytes }) => file.exists && file.size === bytes;

// Android cannot read a file in place in its app, so expo-asset unpacks one into the cache.
const isUnpacked = (entry) => /^ExponentAsset-\w+\.db$/.test(entry.name);

/** Gives a bundled database as a file of our own, leaving no second copy behind. */
async function unpack(module, destination) {
  // The shared Asset would remember the unpacked file's path long after the file had gone.
  const asset = await new Asset(Asset.fromModule(module)).downloadAsync();
  const source = new File(asset.localUri);
  if (isUnpacked(source)) source.moveSync(destination);
  else await source.copy(destination);
}

/** Empties the folder, which removes older releases' copies too, and puts the database in it. */
async function makeCopy(bundled, folder, name) {
  if (folder.exists) folder.delete();
  folder.create({ intermediates: true });
  // Earlier releases left theirs, and an unpacking that was cut short leaves half of one.
  Paths.cache
    .list()
    .filter(isUnpacked)
    .forEach((spare) => spare.delete());

  const partial = new File(folder, `${name}.partial`);
  await unpack(bundled.module, partial);
  if (!isExactCopy(partial, bundled)) {
    throw new Error(`The copy of the ${bundled.name} is incomplete.`);
  }
  partial.rename(name);
}

async function openCopy(bundled, verify) {
  const folder = new Directory(Paths.cache, bundled.name);
  const name = `${bundled.name}-${bundled.md5}.db`;
  const isUsable = verify ? isExactCopy : isCompleteCopy;
  if (!isUsable(new File(folder, name), bundled)) await makeCopy(bundled, folder, name);

  const database = await openDatabaseAsync(
    name,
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

/**
 * Opens the phone's copy of the register, making it first where needed, and offers `openGround()`
 * to do the same for the ground. Copies live in the cache folder to stay out of backups. `verify`
 * reads each whole file, which is too slow for every start.
 */
export async function openRegister({ verify = false } = {}) {
  const register = await openCopy(REGISTER_FILE, verify);
  return { ...register, openGround: () => openCopy(GROUND_FILE, verify) };
}
