// The app's own timers, as tests need them.
import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

// Query results and animation frames arrive on timers, between a test's steps, so each is an act.
notifyManager.setNotifyFunction((notify) => act(() => void notify()));

const requestFrame = (draw) => setTimeout(() => act(() => void draw(performance.now())));
// react-native-worklets assigns a function of its own as it loads.
Object.defineProperty(globalThis, 'requestAnimationFrame', { get: () => requestFrame, set() {} });

// No test lasts until a query's five-minute clean-up, whose timer would keep the whole app in memory.
const CLEAN_UP_MS = 300_000;
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => (delay < CLEAN_UP_MS ? setTimeout(callback, delay) : undefined),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay),
  clearInterval: (timer) => clearInterval(timer),
});
