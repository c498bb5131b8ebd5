import { create } from 'zustand';
import { findPosition, locationPermission } from '../services/device/position.js';

/**
 * The user's position, shared by every screen and kept in memory only.
 * `status` is 'unasked', 'denied', 'locating', 'found' or 'failed'.
 */
export const usePositionStore = create((set) => ({
  status: 'unasked',
  position: null,

  /** Takes a fresh fix and returns it, or null. Only `ask: true` can show the system's prompt. */
  async locate({ ask = false } = {}) {
    try {
      const permission = await locationPermission({ ask });
      if (permission !== 'granted') {
        set({ status: permission, position: null });
        return null;
      }
      set({ status: 'locating' });
      const position = await findPosition();
      set({ status: 'found', position });
      return position;
    } catch {
      set({ status: 'failed', position: null });
      return null;
    }
  },
}));
