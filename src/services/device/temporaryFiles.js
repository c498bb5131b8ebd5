import { File } from 'expo-file-system';

/** Deletes a file that a native module left in the cache folder. */
export function discardTemporaryFile(uri) {
  const file = new File(uri);
  if (file.exists) file.delete();
}
