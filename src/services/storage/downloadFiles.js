import { Directory, File, Paths } from 'expo-file-system';

const FOLDERS = {
  // The system may empty the cache folder, and backs none of it up.
  viewed: () => new Directory(Paths.cache, 'downloads'),
  // plugins/withBackupRules.cjs keeps this one out of backups.
  kept: () => new Directory(Paths.document, 'kept'),
};

const fileOn = (shelf, name) => new File(FOLDERS[shelf](), name);
const createShelf = (shelf) => FOLDERS[shelf]().create({ intermediates: true, idempotent: true });

export const hasFile = async (shelf, name) => fileOn(shelf, name).exists;
export const readFile = (shelf, name) => fileOn(shelf, name).bytes();
export const fileUri = async (shelf, name) => fileOn(shelf, name).uri;
export const fileBytes = async (shelf, name) => fileOn(shelf, name).size;
export const deleteFile = async (shelf, name) => fileOn(shelf, name).delete();

/** Writes under another name first, so that a failed write never replaces a good file. */
export async function writeFile(shelf, name, bytes) {
  createShelf(shelf);
  const partial = fileOn(shelf, `${name}.partial`);
  try {
    partial.write(bytes);
    partial.moveSync(fileOn(shelf, name), { overwrite: true });
  } catch (error) {
    if (partial.exists) partial.delete();
    throw error;
  }
}

export async function shelfBytes(shelf) {
  const folder = FOLDERS[shelf]();
  return folder.exists ? (folder.size ?? 0) : 0;
}

export async function emptyShelf(shelf) {
  const folder = FOLDERS[shelf]();
  if (folder.exists) folder.delete();
}
