const listeners = new Set();

export default {
  configure: jest.fn(),
  addEventListener(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  /** For tests. */
  setConnected: (isConnected) => listeners.forEach((listener) => listener({ isConnected })),
};
