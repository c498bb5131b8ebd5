// The app's own timers, as tests need them.
import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

// Query results and animation frames arrive on timers, between a test's steps, so each is an act.
notifyManager.setNotifyFunction((notify) => act(() => void notify()));

const requestFrame = (draw) => setTimeout(() => act(() => void draw(performance.now())));
// react-native-worklets assigns a function of its own as it loads.
Object.defineProperty(globalThis, 'requestAnimationFrame', { get: () => requestFrame, set() {} });

// A query's five-minute clean-up timer must not keep Jest waiting after the last test.
timeoutManager.setTimeoutProvider({
  setTimeout(callback, delay) {
    const timer = setTimeout(callback, delay);
    timer.unref?.();
    return timer;
  },
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay),
  clearInterval: (timer) => clearInterval(timer),
});
