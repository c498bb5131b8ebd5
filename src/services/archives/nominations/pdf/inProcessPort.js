/** Copies plain objects and arrays, which pdf.js reuses after sending, and shares the rest. */
function copy(value) {
  if (Array.isArray(value)) return value.map(copy);
  if (!value || Object.getPrototypeOf(value) !== Object.prototype) return value;
  const duplicate = { ...value };
  for (const key in duplicate) {
    if (typeof duplicate[key] === 'object') duplicate[key] = copy(duplicate[key]);
  }
  return duplicate;
}

/**
 * Joins pdf.js to its "worker" on one thread. Its own port uses structuredClone, which under Expo
 * throws on pdf.js's options and would copy the whole file through a JavaScript array.
 */
export function createInProcessPort() {
  const listeners = new Set();
  return {
    postMessage(message) {
      const event = { data: copy(message) };
      queueMicrotask(() => listeners.forEach((listener) => listener(event)));
    },
    addEventListener(_, listener, { signal }) {
      listeners.add(listener);
      signal.addEventListener('abort', () => listeners.delete(listener));
    },
  };
}
