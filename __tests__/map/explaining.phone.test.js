import { act, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { ALL_LAYERS } from '../../src/domain/map/settings.js';
import { useFilterStore } from '../../src/store/filterStore.js';
import { useMapStore } from '../../src/store/mapStore.js';
import { usePositionStore } from '../../src/store/positionStore.js';
import { drag, DRAWN, openMap, press, tapGround, tapMiddlePinAsAndroid } from './openMap.js';

const [BRIDGE, LINCOLN_MEMORIAL, SAVANNAH] = ['66000523', '66000030', '66000277'];
const NEAR_THE_BRIDGE = { latitude: 40.7057, longitude: -74.0064, accuracy: 5 };

beforeEach(() => {
  useFilterStore.getState().clearFilters();
  useMapStore.setState({ layers: ALL_LAYERS });
  usePositionStore.setState({ status: 'unasked', position: null });
});
afterEach(() => jest.restoreAllMocks());

test('a tap on the rim of a pin leaves its card open, and one beyond it closes it', async () => {
  await openMap(`/map/show?place=${BRIDGE}`);
  press('map-card-close');
  await tapMiddlePinAsAndroid(BRIDGE, 20);
  expect(screen.getByTestId('map-card')).toHaveTextContent(/Brooklyn Bridge/);
  await tapGround({ x: 195, y: 320 });
  expect(screen.queryByTestId('map-card')).toBeNull();
});

test('inside a district, away from its pin, it is counted and listed', async () => {
  await openMap(`/map/show?place=${SAVANNAH}`);
  press('map-card-close');
  for (let step = 0; step < 4; step += 1) press('map-zoom-in');
  await drag(0, -500);
  expect(screen.queryByTestId(`map-pin-${SAVANNAH}`, DRAWN)).toBeNull();
  expect(await screen.findByText('1 place in view')).toBeOnTheScreen();
  press('map-list');
  expect(await screen.findByTestId(`place-row-${SAVANNAH}`)).toBeOnTheScreen();
});

test('dragged round to Europe, the map counts nothing on the far side of the world', async () => {
  await openMap('/map');
  await drag(20_000);
  for (let step = 0; step < 4; step += 1) press('map-zoom-out');
  await act(async () => {});
  expect(screen.getByText(/No places in view/)).toBeOnTheScreen();
});

test('a place that the filters leave out is still named, counted and listed', async () => {
  useFilterStore.getState().changeFilters({ landmarksOnly: true });
  await openMap(`/map/show?place=${LINCOLN_MEMORIAL}`);
  expect(await screen.findByText('1 place in view')).toBeOnTheScreen();
  expect(await screen.findByTestId('map-label-place', DRAWN)).toHaveTextContent('Lincoln Memorial');
  expect(screen.getByTestId('map-card')).toHaveTextContent(/Outside your filters/);
  press('map-list');
  expect(await screen.findByTestId(`place-row-${LINCOLN_MEMORIAL}`)).toBeOnTheScreen();
});

test.each([
  ['districts', 'Districts are hidden'],
  ['places', 'Individual places are hidden'],
])('with %s off, the map says so and offers them back', async (layer, words) => {
  useMapStore.setState({ layers: { ...ALL_LAYERS, [layer]: false } });
  await openMap('/map');
  expect(screen.getByText(words)).toBeOnTheScreen();
  expect(screen.queryByTestId('map-inset-AK')).toBeNull();
  press('map-show-layers');
  expect(await screen.findByTestId('map-inset-AK')).toBeOnTheScreen();
  expect(useMapStore.getState().layers).toEqual(ALL_LAYERS);
  expect(screen.queryByText(words)).toBeNull();
});

test('a jump to the user’s position closes the card', async () => {
  Location.locationState.position = { lat: 61.2, lon: -149.9 };
  await openMap(`/map/show?place=${BRIDGE}`);
  press('map-locate');
  await screen.findByTestId('map-user');
  expect(screen.queryByTestId('map-card')).toBeNull();
});

test('a jump to Alaska closes the card', async () => {
  await openMap('/map');
  press('map-regions');
  press('map-region-GU');
  press('map-pin-74002302');
  press('map-regions');
  press('map-region-AK');
  expect(screen.queryByTestId('map-card')).toBeNull();
});

test("a jump to Alaska drops a state's name from the header", async () => {
  await openMap('/map/show?state=NV');
  expect(screen.getByRole('heading', { name: 'Nevada' })).toBeOnTheScreen();
  press('map-regions');
  press('map-region-AK');
  expect(screen.queryByRole('heading', { name: 'Nevada' })).toBeNull();
});

describe('while My position waits for a fix', () => {
  let giveUp;
  afterEach(() => act(async () => giveUp(new Error('No fix'))));

  async function startSeeking() {
    const slowFix = new Promise((_, reject) => (giveUp = reject));
    jest.spyOn(Location, 'getCurrentPositionAsync').mockReturnValue(slowFix);
    Location.watchPositionAsync.mockClear();
    await openMap('/map/show?state=GU');
    press('map-locate');
    expect(await screen.findByText('Finding your position')).toBeOnTheScreen();
    await waitFor(() => expect(Location.watchPositionAsync).toHaveBeenCalled());
  }
  const sendFix = () =>
    act(async () => Location.watchPositionAsync.mock.lastCall[1]({ coords: NEAR_THE_BRIDGE }));

  test('it says so, and goes to the first fix that comes', async () => {
    await startSeeking();
    await sendFix();
    expect(screen.getByTestId('map-user')).toBeOnTheScreen();
    expect(screen.queryByText('Finding your position')).toBeNull();
  });

  test('Cancel leaves the map where it is', async () => {
    await startSeeking();
    press('map-locate-cancel');
    await sendFix();
    expect(screen.getByTestId('map-pin-74002302')).toBeOnTheScreen();
  });
});

test('a card gives the address, and the way there from the user', async () => {
  Object.assign(Location.locationState, {
    status: 'granted',
    position: { lat: NEAR_THE_BRIDGE.latitude, lon: NEAR_THE_BRIDGE.longitude },
  });
  await openMap(`/map/show?place=${BRIDGE}`);
  await waitFor(() => expect(screen.getByTestId('map-card')).toHaveTextContent(/0\.5 mi E/));
  expect(screen.getByTestId('map-card')).toHaveTextContent(/Across the East River/);
  press('map-list');
  const row = await screen.findByTestId(`place-row-${BRIDGE}`);
  expect(row).toHaveTextContent(/Across the East River/);
  expect(row).toHaveTextContent(/0\.5 mi E/);
});
