import { create } from 'zustand';
import { NOTHING_KEPT } from '../domain/offline/contents.js';
import { readContents } from '../services/offline/keptContents.js';

/** What is kept for use offline, read once and shared by every row. */
export const useOfflineStore = create((set, get) => ({
  contents: NOTHING_KEPT,
  isWanted: false,
  setContents: (contents) => set({ contents }),
  async readOnce() {
    if (get().isWanted) return;
    set({ isWanted: true });
    // A store that cannot be read holds nothing, and a download will say what is wrong with it.
    set({ contents: await readContents().catch(() => NOTHING_KEPT) });
  },
}));
