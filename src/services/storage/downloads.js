import * as files from './downloadFiles';
import { StorageError } from './StorageError.js';

// The store for nominations and photographs. What was only viewed may be cleared, by the user or the
// system. What is kept stays until it is dropped. Readers need not know which shelf a file is on.

const toFileName = (key) => key.replace(/[^\w.-]/g, '_');

async function shelfOf(key) {
  for (const shelf of ['kept', 'viewed']) {
    if (await files.hasFile(shelf, toFileName(key))) return shelf;
  }
  return null;
}

async function ifStored(key, work) {
  const shelf = await shelfOf(key);
  return shelf && work(shelf, toFileName(key));
}

export const hasDownload = async (key) => (await shelfOf(key)) !== null;
export const readDownload = (key) => ifStored(key, files.readFile);

/** An address at which an image view can show the download, or null. */
export const downloadUri = (key) => ifStored(key, files.fileUri);

/** A file that is kept stays so when it is written again. */
export async function saveDownload(key, bytes, { isKept = false } = {}) {
  try {
    const shelf = isKept ? 'kept' : ((await shelfOf(key)) ?? 'viewed');
    await files.writeFile(shelf, toFileName(key), bytes);
  } catch (error) {
    throw new StorageError('notSaved', error);
  }
}

/** The stored value, or null where there is none or it is damaged and must be fetched again. */
export async function readJsonDownload(key) {
  const bytes = await readDownload(key);
  try {
    return bytes && JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return null;
  }
}

export const saveJsonDownload = (key, value, options) =>
  saveDownload(key, new TextEncoder().encode(JSON.stringify(value)), options);

/** Moves a download to the kept shelf, and resolves to its size; or to null if there is none. */
export const keepDownload = (key) =>
  ifStored(key, async (shelf, name) => {
    if (shelf === 'viewed') {
      await saveDownload(key, await files.readFile(shelf, name), { isKept: true });
      await files.deleteFile(shelf, name);
    }
    return files.fileBytes('kept', name);
  });

export const dropDownload = (key) => ifStored(key, files.deleteFile);

export const clearDownloads = () => files.emptyShelf('viewed');
export const downloadedBytes = () => files.shelfBytes('viewed');
