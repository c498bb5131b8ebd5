import { getDocumentAsync } from 'expo-document-picker';
import { discardTemporaryFile } from './temporaryFiles';

export async function shareFile({ name, text, mimeType }) {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  discardTemporaryFile(href);
}

export async function readPickedFile(read) {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) return null;
  const [{ file, uri }] = assets;
  discardTemporaryFile(uri);
  return read({ size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) });
}
