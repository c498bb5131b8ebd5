import { act, fireEvent, screen } from '@testing-library/react-native';
import { locationState, watchPositionAsync } from 'expo-location';
import { renderApp } from '../support/renderApp.js';
import { press, shownPlaces, subtitle } from './support.js';

const [BRIDGE, EMPIRE_STATE, FLATIRON, HEIGHTS] = ['66000523', '82001192', '79001603', '66000524'];
const AT_23RD_STREET = { lat: 40.7415, lon: -73.9893 };
const AT_31ST_STREET = { lat: 40.7465, lon: -73.9862 };
const AT_REST_MS = 3100;

async function openAt(position) {
  Object.assign(locationState, { status: 'granted', position });
  await renderApp('/nearby');
  await screen.findByText('Nearest first, as the crow flies');
  await screen.findByText('Nearest places');
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'requestAnimationFrame', 'setImmediate'],
  });
}

const wait = (ms) => act(() => jest.advanceTimersByTime(ms));
const moveTo = ({ lat, lon }) =>
  act(() => watchPositionAsync.mock.lastCall[1]({ coords: { latitude: lat, longitude: lon } }));
const scrollTo = (y) =>
  fireEvent.scroll(screen.getByTestId('nearby-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { width: 400, height: 2000 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });

afterEach(() => jest.useRealTimers());

test('the district around the user is not among the nearest places too', async () => {
  await openAt({ lat: 40.696, lon: -73.995 });
  expect(screen.getByTestId(`inside-${HEIGHTS}`)).toBeOnTheScreen();
  expect(shownPlaces()[0]).toBe(BRIDGE);
  expect(shownPlaces()).not.toContain(HEIGHTS);
});

test('rows follow the user, but not while a finger is on them', async () => {
  await openAt(AT_23RD_STREET);
  fireEvent(screen.getByTestId('nearby-places'), 'touchStart');
  moveTo(AT_31ST_STREET);
  wait(2 * AT_REST_MS);
  expect(shownPlaces()[0]).toBe(FLATIRON);
  expect(screen.getByTestId(`place-row-${FLATIRON}`)).toHaveTextContent(/0\.4 mi SW/);

  fireEvent(screen.getByTestId('nearby-places'), 'touchEnd');
  wait(AT_REST_MS / 2);
  expect(shownPlaces()[0]).toBe(FLATIRON);
  wait(AT_REST_MS);
  expect(shownPlaces()[0]).toBe(EMPIRE_STATE);
});

test('a list that is scrolled down keeps its order until it is back at the top', async () => {
  await openAt(AT_23RD_STREET);
  scrollTo(60);
  moveTo(AT_31ST_STREET);
  wait(2 * AT_REST_MS);
  expect(shownPlaces()[0]).toBe(FLATIRON);
  expect(subtitle()).toHaveTextContent('Order held while you read');
  scrollTo(0);
  wait(AT_REST_MS);
  expect(shownPlaces()[0]).toBe(EMPIRE_STATE);
});

test('Ahead is offered on the move, and leaves out what has been passed', async () => {
  await openAt(AT_23RD_STREET);
  moveTo(AT_23RD_STREET);
  wait(AT_REST_MS);
  expect(screen.queryByTestId('list-tab-ahead')).toBeNull();

  moveTo(AT_31ST_STREET);
  wait(AT_REST_MS);
  await press('list-tab-ahead');
  expect(shownPlaces()).toEqual([EMPIRE_STATE, '75001206', '76001250']);
});
