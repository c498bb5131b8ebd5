const UNASKED = { status: 'undetermined', answer: 'granted', position: null };

/** For tests: the permission now, the user's answer if asked, and the fix (`{ lat, lon }`). */
export const locationState = { ...UNASKED };
export const resetLocation = () => Object.assign(locationState, UNASKED);

export const Accuracy = { Balanced: 3, High: 4 };

export async function getForegroundPermissionsAsync() {
  return { status: locationState.status, granted: locationState.status === 'granted' };
}

export const requestForegroundPermissionsAsync = jest.fn(() => {
  locationState.status = locationState.answer;
  return getForegroundPermissionsAsync();
});

export async function getCurrentPositionAsync() {
  const { position } = locationState;
  if (!position) throw new Error('Current location is unavailable.');
  return { coords: { latitude: position.lat, longitude: position.lon, accuracy: 5 } };
}

export const watchHeadingAsync = jest.fn(async () => ({ remove: () => {} }));
export const watchPositionAsync = jest.fn(async () => ({ remove: () => {} }));
