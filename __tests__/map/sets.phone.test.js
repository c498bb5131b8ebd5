import { act, fireEvent, screen, within } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { withPlace } from '../../src/domain/lists/listEdits.js';
import { createList, editList, readLists } from '../../src/services/lists/lists.js';
import { markVisited } from '../../src/services/passport/visits.js';
import { findPlace } from '../../src/services/register/places.js';
import { useFilterStore } from '../../src/store/filterStore.js';
import { useListsStore } from '../../src/store/listsStore.js';
import { useMapStore } from '../../src/store/mapStore.js';
import { useVisitedStore } from '../../src/store/visitedStore.js';
import { openSampleRegister } from '../support/registers.js';
import { renderApp } from '../support/renderApp.js';
import { DRAWN, MIDDLE, openMap, press, tapGround } from './openMap.js';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

const [BRIDGE, FLATIRON, GRAND_CENTRAL] = ['66000523', '79001603', '75001206'];
const [EMPIRE_STATE, HOOVER_DAM, MOUNT_VERNON] = ['82001192', '81000382', '66000833'];
const placeOf = (refNumber) => findPlace(openSampleRegister(), refNumber);
const pin = (refNumber) => screen.queryByTestId(`map-pin-${refNumber}`);
const rows = () => screen.getAllByTestId(/^place-row-/).map(({ props }) => props.testID.slice(10));

async function makeList(refNumbers) {
  const { id } = await createList('A walk');
  for (const refNumber of refNumbers) {
    await editList(id, (list, now) => withPlace(list, placeOf(refNumber), now));
  }
  await useListsStore.getState().read();
  return id;
}

async function visit(refNumber) {
  await markVisited(placeOf(refNumber));
  await useVisitedStore.getState().read();
}

beforeEach(() => {
  Constants.expoConfig.extra.hasMapsKey = false;
  useFilterStore.getState().clearFilters();
  useMapStore.getState().setWantsStreets(false);
});

test('a list is shown alone, with numbered pins, and its area lists no other place', async () => {
  await openMap(`/map/show?list=${await makeList([GRAND_CENTRAL, BRIDGE, FLATIRON])}`);
  expect(screen.getByText('3 places in view')).toBeOnTheScreen();
  expect(
    [GRAND_CENTRAL, BRIDGE, FLATIRON]
      .map(pin)
      .map((each) => within(each).getByText(/^\d$/).props.children),
  ).toEqual([1, 2, 3]);
  expect(pin(EMPIRE_STATE)).toBeNull();
  press(`map-pin-${BRIDGE}`);
  expect(screen.getByTestId('map-card')).toHaveTextContent(/^2\. Brooklyn Bridge/);

  press('map-list');
  await screen.findByTestId('map-list-screen');
  expect(rows()).toEqual([BRIDGE, FLATIRON, GRAND_CENTRAL]);
  press('export-places');
  expect(await screen.findByText('Export 3 places')).toBeOnTheScreen();
});

test('the places round a set are one switch away', async () => {
  await openMap(`/map/show?list=${await makeList([GRAND_CENTRAL, FLATIRON])}`);
  press('map-layers');
  press('map-toggle-others');
  expect(pin(EMPIRE_STATE)).toBeOnTheScreen();
});

test('a list that is empty or gone says so', async () => {
  await renderApp(`/map/show?list=${await makeList([])}`);
  expect(screen.getByText('The map has no listed place in A walk')).toBeOnTheScreen();
  screen.unmount();
  await renderApp('/map/show?list=gone');
  expect(screen.getByText('There is no such list on this phone')).toBeOnTheScreen();
});

test('a county shows its own places, and its filters count those in view', async () => {
  await openMap('/map/show?state=ny&county=kings');
  expect(screen.getByText('Kings County, New York')).toBeOnTheScreen();
  expect(screen.getByText('2 places in view')).toBeOnTheScreen();
  press('filter-kind');
  expect(screen.getByTestId('filter-option-district')).toHaveTextContent(/Districts.*1/);
  expect(screen.queryByTestId('filter-option-building')).toBeNull();
  press('filter-option-district');
  expect(await screen.findByText('1 of 2 places in view')).toBeOnTheScreen();
});

test('a topic shows its whole set', async () => {
  await openMap('/map/show?topic=art deco');
  expect(screen.getByText('2 places in view')).toBeOnTheScreen();
  for (const refNumber of [EMPIRE_STATE, HOOVER_DAM]) expect(pin(refNumber)).toBeOnTheScreen();
});

test('a road shows the places along it in one state', async () => {
  await openMap('/map/show?state=va&road=us 1');
  expect(screen.getByText('US 1, Virginia')).toBeOnTheScreen();
  expect(pin(MOUNT_VERNON)).toBeOnTheScreen();
});

test('a tap on a highway offers the places along it', async () => {
  await openMap('/map/show?lat=38.3&lon=-77.47');
  await screen.findByTestId('map-no-streets');
  await tapGround(MIDDLE);
  expect(screen.getByTestId('map-along')).toHaveTextContent(/US 1.*Places along it in Virginia/);
  press('map-along');
  expect(await screen.findByTestId(`place-row-${MOUNT_VERNON}`)).toBeOnTheScreen();
});

test('a tap on a shared stretch offers each of its routes', async () => {
  await openMap('/map/show?lat=38.2302&lon=-117.665');
  await screen.findByTestId('map-no-streets');
  await tapGround(MIDDLE);
  expect(screen.getByTestId('map-along')).toHaveTextContent(/^US 6/);
  fireEvent.press(screen.getByText('Places along US 95'));
  expect(await screen.findByTestId(`place-row-${HOOVER_DAM}`)).toBeOnTheScreen();
});

test('a guessed stretch is dotted on the map, and its list says that it is a guess', async () => {
  await openMap('/map/show?state=NV&road=NV 265');
  expect(await screen.findByTestId('map-guessed-road', DRAWN)).toBeTruthy();
  screen.unmount();

  await renderApp('/along/NV/NV 265');
  expect(screen.getByTestId('along-guess')).toHaveTextContent(/about 34 miles/);
  expect(screen.getByTestId('place-row-82003213')).toHaveTextContent(/Route unsure/);
  screen.unmount();

  await renderApp('/along/NV/US 95');
  expect(screen.queryByText(/Route unsure/)).toBeNull();
});

test('coordinates open the map on a marked spot', async () => {
  await openMap('/map/show?lat=40.7412&lon=-73.988');
  expect(screen.getByText('40.7412, -73.9880')).toBeOnTheScreen();
  expect(screen.getByTestId('map-chosen', DRAWN)).toBeTruthy();
  expect(pin(FLATIRON)).toBeOnTheScreen();
});

test('a card opens with the summary’s first sentence, and saves its place', async () => {
  await openMap(`/map/show?place=${BRIDGE}`);
  expect(screen.getByTestId('map-card-summary')).toHaveTextContent(/^[^.]+\.$/);
  press(`save-${BRIDGE}`);
  await screen.findByLabelText(/Brooklyn Bridge is saved/);
  const saved = (await readLists()).find(({ id }) => id === 'saved');
  expect(saved.stops).toMatchObject([{ placeId: BRIDGE }]);
});

test('a visited place is ticked on both maps, and Not visited takes it off', async () => {
  await visit(FLATIRON);
  Constants.expoConfig.extra.hasMapsKey = true;
  await openMap(`/map/show?list=${await makeList([BRIDGE, FLATIRON])}`);
  expect(within(pin(FLATIRON)).getByTestId('map-tick')).toBeTruthy();
  expect(within(pin(BRIDGE)).queryByTestId('map-tick')).toBeNull();

  await act(async () => useMapStore.getState().setWantsStreets(true));
  fireEvent(screen.getByTestId('streets-map'), 'mapReady');
  expect(pin(FLATIRON)).toHaveProp(
    'accessibilityLabel',
    expect.stringMatching(/^Stop 2.*Visited$/),
  );

  press('filter-not-visited');
  expect(await screen.findByText('1 of 2 places in view')).toBeOnTheScreen();
  expect(pin(FLATIRON)).toBeNull();
});
