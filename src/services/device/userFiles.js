import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { discardTemporaryFile } from './temporaryFiles';

/** Offers a file to the share sheet. Another app may read it late, so it stays until the next. */
export async function shareFile({ name, text, mimeType, UTI }) {
  const folder = new Directory(Paths.cache, 'shared');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType, UTI });
}

/** Resolves to `read({ size, bytes() })` of a file that the user picks, or to null. */
export async function readPickedFile(read) {
  // Any type is offered, since mail and cloud drives often mislabel JSON.
  const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (canceled) return null;
  const [{ uri }] = assets;
  return read(new File(uri)).finally(() => discardTemporaryFile(uri));
}
