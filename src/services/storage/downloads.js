import {
  deleteAllFiles,
  fileUri,
  hasFile,
  readFile,
  totalFileBytes,
  writeFile,
} from './downloadFiles';
import { StorageError } from './StorageError.js';

// The store for what can be fetched again: nominations and photographs.

const toFileName = (key) => key.replace(/[^\w.-]/g, '_');

export const readDownload = (key) => readFile(toFileName(key));

export const hasDownload = (key) => hasFile(toFileName(key));

/** An address at which an image view can show the download, or null. */
export const downloadUri = (key) => fileUri(toFileName(key));

export async function saveDownload(key, bytes) {
  try {
    await writeFile(toFileName(key), bytes);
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

export const saveJsonDownload = (key, value) =>
  saveDownload(key, new TextEncoder().encode(JSON.stringify(value)));

export { deleteAllFiles as clearDownloads, totalFileBytes as downloadedBytes };
