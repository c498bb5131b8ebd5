import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { locationState, watchPositionAsync } from 'expo-location';
import { googleState } from 'react-native-maps';
import { setOnline } from '../support/renderApp.js';
import { drag, DRAWN, MIDDLE, openMap, press, tapGround } from './openMap.js';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

const BRIDGE = '/map/show?place=66000523';

const scale = () => screen.getByTestId('map-scale', DRAWN).props.children;

function goTo(region) {
  press('map-regions');
  press(region);
}

beforeEach(() => {
  Constants.expoConfig.extra.hasMapsKey = false;
});

test('clusters, buttons and regions move the map, and the list holds what is in view', async () => {
  await openMap('/map');
  expect(screen.queryByTestId('map-streets')).toBeNull();
  goTo('map-country');
  const countryScale = scale();
  fireEvent.press(screen.getAllByTestId('map-cluster')[0]);
  expect(scale()).not.toBe(countryScale);
  goTo('map-country');
  press('map-zoom-in');
  press('map-zoom-out');
  expect(scale()).toBe(countryScale);

  for (let step = 0; step < 4; step += 1) press('map-zoom-in');
  goTo('map-region-GU');
  expect(await screen.findByText('1 place in view')).toBeOnTheScreen();
  press('map-list');
  expect(await screen.findByTestId('place-row-74002302')).toBeOnTheScreen();
});

test('the first view has insets of the far states, which lead there and leave as the map moves', async () => {
  await openMap('/map');
  const insets = () =>
    screen.queryAllByTestId(/^map-inset-/).map(({ props }) => props.testID.slice(-2));
  await screen.findByTestId('map-inset-AK');
  expect(insets()).toEqual(['AK', 'HI', 'GU']);
  const countryScale = scale();
  press('map-inset-HI');
  expect(scale()).not.toBe(countryScale);
  expect(insets()).toEqual([]);

  goTo('map-country');
  expect(insets()).toHaveLength(3);
  press('map-zoom-in');
  expect(insets()).toEqual([]);
});

test('a pin shows its card, which opens its place', async () => {
  await openMap(BRIDGE);
  press('map-card-close');
  press('map-pin-66000523');
  press('map-card');
  expect(await screen.findByTestId('place-screen')).toHaveTextContent(/Brooklyn Bridge/);
});

test('a district answers a tap, and can be switched off', async () => {
  await openMap('/map/show?place=66000277');
  press('map-card-close');
  await tapGround({ ...MIDDLE, y: MIDDLE.y + 40 });
  expect(screen.getByTestId('map-card')).toHaveTextContent(/Approximate outline/);
  press('map-layers');
  press('map-toggle-districts');
  expect(screen.queryByTestId('map-shape-66000277', DRAWN)).toBeNull();
});

test('a drag moves the map when it ends', async () => {
  await openMap('/map/show?state=GU');
  await drag(900);
  expect(await screen.findByText(/No places in view/)).toBeOnTheScreen();
});

test('a chosen place inside a cluster rings it, and stays chosen when it is opened', async () => {
  await openMap(BRIDGE);
  expect(screen.getByTestId('map-chosen', DRAWN)).toBeTruthy();
  for (let step = 0; step < 6; step += 1) press('map-zoom-out');
  expect(screen.queryByTestId('map-chosen', DRAWN)).toBeNull();
  fireEvent.press(screen.getByTestId('map-chosen-cluster'));
  expect(screen.getByTestId('map-card')).toHaveTextContent(/Brooklyn Bridge/);
});

test('the dot follows the user only while the map shows', async () => {
  const remove = jest.fn();
  watchPositionAsync.mockClear().mockResolvedValueOnce({ remove });
  locationState.status = 'granted';
  await openMap(BRIDGE);
  await waitFor(() => expect(watchPositionAsync).toHaveBeenCalled());
  expect(screen.queryByTestId('map-user')).toBeNull();
  const coords = { latitude: 40.706, longitude: -73.996, accuracy: 5 };
  await act(async () => watchPositionAsync.mock.lastCall[1]({ coords }));
  expect(screen.getByTestId('map-user')).toBeOnTheScreen();

  press('map-card');
  await waitFor(() => expect(remove).toHaveBeenCalled());
});

test('My position shows the user, or says why it cannot', async () => {
  await openMap('/map/show?state=ny&town=albany');
  expect(screen.getByText('Albany, New York')).toBeOnTheScreen();
  press('map-locate');
  expect(await screen.findByText('Your position could not be found')).toBeOnTheScreen();
  locationState.position = { lat: 32.07, lon: -81.09 };
  press('map-locate');
  expect(await screen.findByTestId('map-user')).toBeOnTheScreen();
});

test('Streets asks once, and gives way at the same view when the signal goes', async () => {
  Constants.expoConfig.extra.hasMapsKey = true;
  await openMap('/map');
  press('map-streets');
  await screen.findByText('Streets come from Google');
  expect(screen.queryByTestId('streets-map')).toBeNull();
  await act(async () => press('confirm'));

  const google = screen.getByTestId('streets-map');
  expect(google).toHaveProp('provider', 'google');
  fireEvent(google, 'mapReady');
  googleState.camera = { center: { latitude: 32.0747, longitude: -81.0913 }, zoom: 14 };
  fireEvent(google, 'regionChangeComplete');
  fireEvent.press(await screen.findByTestId('map-shape-66000277'));
  expect(screen.getByTestId('map-card')).toHaveTextContent(/Savannah Historic District/);
  expect(screen.getByTestId('map-pin-66000277')).toHaveProp('tracksViewChanges', false);
  press('map-zoom-in');
  expect(googleState.camera.zoom).toBe(15);

  const streetScale = scale();
  await setOnline(false);
  expect(screen.queryByTestId('streets-map')).toBeNull();
  expect(screen.getByTestId('map-pin-66000277')).toBeOnTheScreen();
  expect(scale()).toBe(streetScale);

  await setOnline(true);
  press('map-streets');
  press('map-streets');
  await waitFor(() => expect(screen.getByTestId('streets-map')).toBeOnTheScreen());
});
