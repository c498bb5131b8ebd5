import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { AppState } from 'react-native';
import { findPosition } from '../../src/services/device/position.js';
import { usePositionStore } from '../../src/store/positionStore.js';
import { renderApp } from '../support/renderApp.js';

const { locationState } = Location;
const SAVANNAH = { lat: 32.0747, lon: -81.0913 };

const locate = () => usePositionStore.getState().locate();

/** Makes the next fix wait. Resolves, once it is asked for, to the ways to settle it. */
const holdNextFix = () =>
  new Promise((asked) => {
    jest
      .spyOn(Location, 'getCurrentPositionAsync')
      .mockImplementationOnce(() => new Promise((resolve, reject) => asked({ resolve, reject })));
  });

beforeEach(() => Object.assign(locationState, { status: 'granted', position: SAVANNAH }));
afterEach(() => jest.useRealTimers());

test('Near me fills in on return from the system settings', async () => {
  locationState.status = 'denied';
  AppState.addEventListener.mockClear();
  await renderApp('/nearby');
  await screen.findByText('Location is off for this app');
  locationState.status = 'granted';
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, hear]) => hear('active')));
  expect(await screen.findByText('Nearest places')).toBeOnTheScreen();
});

test('Near me says so while its list is from the last position', async () => {
  await renderApp('/nearby');
  await screen.findByText('Nearest places');
  await screen.findByText('Nearest first, as the crow flies');
  const held = holdNextFix();
  fireEvent.press(screen.getByTestId('nearby-refresh'));
  expect(await screen.findByText('Updating your position…')).toBeOnTheScreen();
  await act(async () => (await held).resolve({ coords: { latitude: 40, longitude: -74 } }));
  expect(screen.queryByText('Updating your position…')).toBeNull();
});

test('an older fix that fails late does not take away a newer position', async () => {
  const [held, older] = [holdNextFix(), locate()];
  const { reject } = await held;
  await locate();
  reject(new Error('Current location is unavailable.'));
  await older;
  expect(usePositionStore.getState()).toMatchObject({ status: 'found', position: SAVANNAH });
});

test('a fix that arrives after location was refused is not kept', async () => {
  const [held, older] = [holdNextFix(), locate()];
  const { resolve } = await held;
  locationState.status = 'denied';
  await locate();
  resolve({ coords: { latitude: 1, longitude: 2 } });
  await older;
  expect(usePositionStore.getState()).toMatchObject({ status: 'denied', position: null });
});

test('a first fix with no signal may take 40 seconds', async () => {
  jest.useFakeTimers();
  const [held, finding] = [holdNextFix(), findPosition()];
  const { resolve } = await held;
  jest.advanceTimersByTime(40_000);
  resolve({ coords: { latitude: 1, longitude: 2 } });
  await expect(finding).resolves.toMatchObject({ lat: 1, lon: 2 });
});
