import PQueue from 'p-queue';
import { filesOf, NOTHING_KEPT } from '../../domain/offline/contents.js';
import { followingLists, withoutLeftovers, withoutPack } from '../../domain/offline/packs.js';
import { readLists } from '../lists/lists.js';
import { dropDownload, readJsonDownload, saveJsonDownload } from '../storage/downloads.js';

// It lies beside the files, and not in the user database: a backup would restore it without them.
const KEY = 'contents.json';

const changes = new PQueue({ concurrency: 1 });

export const readContents = async () => (await readJsonDownload(KEY)) ?? NOTHING_KEPT;

/** Stores `change(contents)`, and resolves to it. */
export const changeContents = (change) =>
  changes.add(async () => {
    const contents = await readContents();
    const changed = await change(contents);
    if (changed !== contents) await saveJsonDownload(KEY, changed, { isKept: true });
    return changed;
  });

const allFilesOf = (contents) => filesOf(contents, Object.keys(contents.places));

/** Deletes the files that `shrink` leaves out. They go first, to make room on a full disk. */
const shrinkContents = (shrink) =>
  changeContents(async (contents) => {
    // Space can be freed even if the lists cannot be read, going by their last record.
    const rest = shrink(followingLists(contents, await readLists().catch(() => null)));
    const stillWanted = allFilesOf(rest);
    for (const key of Object.keys(allFilesOf(contents))) {
      if (!(key in stillWanted)) await dropDownload(key);
    }
    return rest;
  });

export const removePack = (id) => shrinkContents((contents) => withoutPack(contents, id));
export const freeLeftovers = (id) => shrinkContents((contents) => withoutLeftovers(contents, id));
