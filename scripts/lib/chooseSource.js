import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

function isOfficial(folder) {
  const snapshot = join(folder, 'snapshot.json');
  return existsSync(snapshot) && JSON.parse(readFileSync(snapshot)).official === true;
}

/**
 * Picks the source folder for the bundled register, as `{ folder, description }`.
 * `download()` tries to fill `folders.downloaded` and resolves to whether it did.
 */
export async function chooseSource({ folders, download, isStoreBuild }) {
  const candidates = [
    [folders.named, 'REGISTER_SOURCE', () => Boolean(folders.named)],
    // The download writes its snapshot last, so an interrupted one is passed over.
    [folders.downloaded, 'the earlier download', () => isOfficial(folders.downloaded)],
    [
      folders.shared,
      'the copy beside the checkout',
      () => !isStoreBuild && existsSync(folders.shared),
    ],
    [folders.downloaded, 'the new download', download],
    [folders.sample, "the project's small sample", () => true],
  ];
  for (const [folder, description, isAvailable] of candidates) {
    if (!(await isAvailable())) continue;
    if (isStoreBuild && !isOfficial(folder)) {
      throw new Error(
        `A store build needs a complete official download, and ${description} is not one.`,
      );
    }
    return { folder, description };
  }
}
