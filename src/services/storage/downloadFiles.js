import { Directory, File, Paths } from 'expo-file-system';

// The cache folder is the one place that neither platform backs up.
const folder = () => new Directory(Paths.cache, 'downloads');
const fileNamed = (name) => new File(folder(), name);

export const hasFile = async (name) => fileNamed(name).exists;

export async function readFile(name) {
  const file = fileNamed(name);
  return file.exists ? file.bytes() : null;
}

export async function fileUri(name) {
  const file = fileNamed(name);
  return file.exists ? file.uri : null;
}

/** Writes under another name first, so that a failed write never replaces a good file. */
export async function writeFile(name, bytes) {
  folder().create({ intermediates: true, idempotent: true });
  const partial = fileNamed(`${name}.partial`);
  try {
    partial.write(bytes);
    partial.moveSync(fileNamed(name), { overwrite: true });
  } catch (error) {
    if (partial.exists) partial.delete();
    throw error;
  }
}

export const totalFileBytes = async () => (folder().exists ? (folder().size ?? 0) : 0);

export async function deleteAllFiles() {
  if (folder().exists) folder().delete();
}
