import PQueue from 'p-queue';
import { filesOf, NOTHING_KEPT, withoutPack } from '../../domain/offline/contents.js';
import { dropDownload, readJsonDownload, saveJsonDownload } from '../storage/downloads.js';

// It lies beside the files, and not in the user database: a backup would restore it without them.
const KEY = 'contents.json';

const changes = new PQueue({ concurrency: 1 });

export const readContents = async () => (await readJsonDownload(KEY)) ?? NOTHING_KEPT;

/** Stores `change(contents)`, and resolves to it. */
export const changeContents = (change) =>
  changes.add(async () => {
    const changed = await change(await readContents());
    await saveJsonDownload(KEY, changed, { isKept: true });
    return changed;
  });

const allFilesOf = (contents) => filesOf(contents, Object.keys(contents.places));

/** Deletes the files that only this pack has. They go first, to make room on a full disk. */
export const removePack = (id) =>
  changeContents(async (contents) => {
    const rest = withoutPack(contents, id);
    const stillWanted = allFilesOf(rest);
    for (const key of Object.keys(allFilesOf(contents))) {
      if (!(key in stillWanted)) await dropDownload(key);
    }
    return rest;
  });
