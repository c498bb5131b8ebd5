function mockSensor() {
  const listeners = new Set();
  return {
    isAvailableAsync: jest.fn(async () => true),
    setUpdateInterval: () => {},
    addListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    hasListeners: () => listeners.size > 0,
    /** For tests: a reading, `{ x, y, z }`. */
    emit: (sample) => listeners.forEach((listener) => listener(sample)),
  };
}

export const Accelerometer = mockSensor();
export const Magnetometer = mockSensor();
