import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { discardTemporaryFile } from './temporaryFiles';

/** Offers a file to the share sheet. Another app may read it late, so it stays until the next. */
export async function shareJsonFile(name, json) {
  const folder = new Directory(Paths.cache, 'shared');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** Resolves to `read({ size, bytes() })` of a file that the user picks, or to null. */
export async function readPickedFile(read) {
  // Any type is offered, since mail and cloud drives often mislabel JSON.
  const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (canceled) return null;
  const [{ uri }] = assets;
  return read(new File(uri)).finally(() => discardTemporaryFile(uri));
}
