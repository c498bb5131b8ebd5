import { create } from 'zustand';
import { NOTHING_KEPT } from '../domain/offline/contents.js';
import { followingLists } from '../domain/offline/packs.js';
import { byId } from '../domain/passport/history.js';
import { changeContents, readContents } from '../services/offline/keptContents.js';
import { useListsStore } from './listsStore.js';

/**
 * What is kept for use offline, read once and shared by every row. `contents` is what is `stored`,
 * brought up to date with the lists, so that no edit of a list has to rewrite the record.
 */
export const useOfflineStore = create((set, get) => ({
  stored: NOTHING_KEPT,
  contents: NOTHING_KEPT,
  isWanted: false,
  setContents: (stored) =>
    set({ stored, contents: followingLists(stored, useListsStore.getState().lists) }),
  async readOnce() {
    if (get().isWanted) return;
    set({ isWanted: true });
    useListsStore.getState().readOnce();
    // A store that cannot be read holds nothing, and a download will say what is wrong with it.
    get().setContents(await readContents().catch(() => NOTHING_KEPT));
  },
}));

useListsStore.subscribe(({ lists }, { lists: earlier }) => {
  if (!lists || lists === earlier) return;
  const { stored, setContents } = useOfflineStore.getState();
  setContents(stored);
  const remaining = byId(lists);
  if (earlier?.some(({ id }) => !remaining.has(id))) {
    // A deleted list can be followed no more, so it is noted as it last was, if the disk has room.
    changeContents((contents) => followingLists(contents, earlier)).then(setContents, () => {});
  }
});
