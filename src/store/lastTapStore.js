import { create } from 'zustand';

// The second tap of a double tap comes sooner than this, and a tap on something just read later.
const DOUBLE_TAP_MS = 400;

/** Where the screen was tapped a moment ago, as `{ x, y }`, or else null. */
export const useLastTapStore = create(() => ({ spot: null }));

let timer;

/** A press by keyboard or screen reader has no position, and is not remembered. */
export function rememberTap({ pageX, pageY } = {}) {
  if (!pageX && !pageY) return;
  useLastTapStore.setState({ spot: { x: pageX, y: pageY } });
  clearTimeout(timer);
  timer = setTimeout(() => useLastTapStore.setState({ spot: null }), DOUBLE_TAP_MS);
}
