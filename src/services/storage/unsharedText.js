import { File, Paths } from 'expo-file-system';

// Text that must never leave the phone. The cache folder is the one that neither platform backs up.

export function readUnsharedText(name) {
  const file = new File(Paths.cache, name);
  return file.exists ? file.textSync() : '';
}

export const writeUnsharedText = (name, text) => new File(Paths.cache, name).write(text);
