import { openDatabaseAsync } from 'expo-sqlite';
import { StorageError } from './StorageError.js';

// expo-sqlite takes hold of its files once a page, and fails for good if another page has them. So
// it is not started until they are free.

const FOLDER = 'expo-sqlite';
const POOL_SIZE = 6;
const POLL_MS = 200;
// A page that was reloaded in the middle of a write keeps its files for a few seconds more.
const POLLS_FOR_FILES = 100;
// The page before a reload may hold the lock for an instant too.
const POLLS_FOR_LOCK = 4;

let isClaimed = false;

/** Counts tries and not time, since on a slow phone a timer would run out before the first answer. */
async function becomesTrue(check, mostPolls) {
  for (let polls = 0; polls < mostPolls; polls += 1) {
    if (await check()) return true;
    await new Promise((resolve) => setTimeout(resolve, POLL_MS));
  }
  return false;
}

const claimForThisTab = () =>
  new Promise((resolve, reject) => {
    const holdUntilClosed = (lock) => (lock ? new Promise(() => resolve(true)) : resolve(false));
    navigator.locks.request(FOLDER, { ifAvailable: true }, holdUntilClosed).catch(reject);
  });

async function areFilesFree(folder) {
  try {
    // A stream that is aborted changes nothing, and cannot be opened on a file that is held.
    for await (const file of folder.values()) await (await file.createWritable?.())?.abort();
    return true;
  } catch (error) {
    return error.name !== 'NoModificationAllowedError';
  }
}

/**
 * expo-sqlite makes its pool of files only in an empty folder. A first visit that is left halfway
 * through that would have too few for a journal, and so could never save.
 */
async function completePool(folder) {
  const names = [];
  for await (const name of folder.keys()) names.push(name);
  for (let count = names.length; count > 0 && count < POOL_SIZE; count += 1) {
    await folder.getFileHandle(`spare-${count}`, { create: true });
  }
}

export async function connect(name) {
  if (!isClaimed) {
    isClaimed = await becomesTrue(claimForThisTab, POLLS_FOR_LOCK);
    if (!isClaimed) throw new StorageError('otherTab');
    const root = await navigator.storage.getDirectory();
    const folder = await root.getDirectoryHandle(FOLDER, { create: true });
    await becomesTrue(() => areFilesFree(folder), POLLS_FOR_FILES);
    await completePool(folder);
  }
  return openDatabaseAsync(name);
}
