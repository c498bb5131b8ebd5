import { create } from 'zustand';
import { trackCourse } from '../domain/nearby/course.js';
import { findPosition, locationPermission, watchPosition } from '../services/device/position.js';

// Fixes overlap, and a slow one must not undo what has been learned since it began.
let latestTurn = 0;

/**
 * The user's position, shared by every screen and kept in memory only.
 * `status` is 'unasked', 'denied', 'locating', 'found' or 'failed'.
 */
export const usePositionStore = create((set) => {
  function update(change) {
    set(change);
    latestTurn += 1;
    return latestTurn;
  }

  return {
    status: 'unasked',
    position: null,

    /** Takes a fresh fix and returns it, or null. Only `ask: true` can show the system's prompt. */
    async locate({ ask = false } = {}) {
      const permission = await locationPermission({ ask }).catch(() => 'failed');
      if (permission !== 'granted') {
        update({ status: permission, position: null });
        return null;
      }
      const turn = update({ status: 'locating' });
      const position = await findPosition().catch(() => null);
      if (turn === latestTurn) update({ status: position ? 'found' : 'failed', position });
      return position;
    },

    /** Keeps the position fresh. Returns a function that stops it. */
    follow() {
      const withCourse = trackCourse();
      return watchPosition((fix) =>
        update({ status: 'found', position: withCourse(fix, Date.now()) }),
      );
    },
  };
});
