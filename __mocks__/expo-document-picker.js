import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';

export const getDocumentAsync = jest.fn(async () => ({ canceled: true, assets: null }));

/** For tests: the user's next pick, which the picker copies into the cache folder. */
export function pickNext(content) {
  getDocumentAsync.mockImplementationOnce(async () => {
    const copy = new File(Paths.cache, randomUUID());
    copy.write(content);
    return { canceled: false, assets: [{ uri: copy.uri, name: copy.name, size: copy.size }] };
  });
}
