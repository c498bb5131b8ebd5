import { screen, waitFor, within } from '@testing-library/react-native';
import { locationState } from 'expo-location';
import { ScrollView } from 'react-native';
import { renderApp } from '../support/renderApp.js';
import { press, shownPlaces, shownRows, subtitle, type, visit } from './support.js';

const [BRIDGE, EMPIRE_STATE, FLATIRON, HEIGHTS] = ['66000523', '82001192', '79001603', '66000524'];
const NEW_YORK = '/state/NY/New York';

async function sortBy(sort) {
  await press('sort');
  await press(`sort-option-${sort}`);
}

test('a row gives what is known of its building, and Save is a button of its own', async () => {
  await renderApp(NEW_YORK);
  const row = screen.getByTestId(`place-row-${EMPIRE_STATE}`);
  expect(row).toHaveTextContent(
    'Empire State BuildingBuilt 1931 · Art Deco · Shreve, Lamb & HarmonBuilding · Listed 1982Landmark',
    { normalizer: (text) => text.replace(/[^ -~·]/g, '') },
  );
  expect(within(row).queryByTestId(`save-${EMPIRE_STATE}`)).toBeNull();
  await press(`save-${EMPIRE_STATE}`);
  expect(await screen.findByLabelText(/^Empire State Building is saved/)).toBeOnTheScreen();
});

test('a town sorts by name, age and distance', async () => {
  locationState.position = { lat: 40.741, lon: -73.9897 };
  await renderApp(NEW_YORK);
  await sortBy('name');
  expect(shownPlaces().slice(0, 4)).toEqual([BRIDGE, HEIGHTS, EMPIRE_STATE, FLATIRON]);

  await sortBy('oldest');
  const years = shownRows()
    .flatMap((row) => within(row).queryAllByText(/^Built \d{4}/))
    .map(({ props }) => props.children.slice(6, 10));
  expect(years.length).toBeGreaterThan(2);
  expect(years).toEqual([...years].sort());

  await sortBy('nearest');
  await waitFor(() => expect(shownPlaces().slice(0, 2)).toEqual([FLATIRON, EMPIRE_STATE]));
  expect(screen.getByTestId(`place-row-${EMPIRE_STATE}`)).toHaveTextContent(/0\.\d mi/);
});

test('Oldest is not offered where no year is known', async () => {
  await renderApp('/state/AK/Aleutian Islands');
  await press('sort');
  expect(screen.getByTestId('sort-option-name')).toBeOnTheScreen();
  expect(screen.queryByTestId('sort-option-oldest')).toBeNull();
});

test('Nearest says what it needs when location is refused', async () => {
  locationState.answer = 'denied';
  await renderApp(NEW_YORK);
  await sortBy('nearest');
  expect(await screen.findByText(/^To sort by distance, allow location/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Sort by: Best known')).toBeOnTheScreen();
});

test('a filter counts the list in view, and returns it to the top', async () => {
  await renderApp('/state/MA');
  await press('filter-kind');
  expect(screen.getByTestId('filter-option-ship')).toHaveTextContent(/Ships1$/);
  expect(screen.queryByTestId('filter-option-battlefield')).toBeNull();

  ScrollView.prototype.scrollTo.mockClear();
  await press('filter-option-district');
  expect(subtitle()).toHaveTextContent('2 places');
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
  expect(within(screen.getByTestId('filter-bar')).queryByTestId('filter-clear')).toBeNull();
  await press('filter-clear');
  expect(subtitle()).toHaveTextContent('5 places');
});

test.each([
  ['/', 'massa', 3],
  ['/topic?q=nhl', 'constitution', 1],
])('at %s a filter counts only what the find field leaves', async (link, text, kinds) => {
  await renderApp(link);
  type(text);
  await press('filter-kind');
  expect(screen.getByTestId('filter-option-ship')).toHaveTextContent(/Ships1$/);
  expect(screen.getAllByTestId(/^filter-option-(?!any|null)/)).toHaveLength(kinds);
});

test('a state is browsed by county', async () => {
  await renderApp('/state/NY');
  await press('list-tab-county');
  expect(screen.getByRole('button', { name: 'Kings County, 2 places' })).toBeOnTheScreen();
  await press('county-row-Kings County');
  expect(subtitle()).toHaveTextContent('2 places · New York');
  expect(shownPlaces().sort()).toEqual([BRIDGE, HEIGHTS]);
});

test.each([
  ['NY', 'state-row-NY'],
  ['washington dc', 'state-row-DC'],
  ['massachusets', 'state-row-MA'],
])('the find field takes "%s"', async (text, row) => {
  await renderApp();
  type(text);
  expect(screen.getAllByTestId(/^state-row-/).map(({ props }) => props.testID)).toEqual([row]);
});

test('the find field hands on to Search when it has nothing', async () => {
  await renderApp();
  type('fallingwater');
  await press('search-instead');
  expect(await screen.findByTestId('place-row-74001781')).toBeOnTheScreen();
});

test('visits are ticked and counted, and can be hidden', async () => {
  await visit(BRIDGE, '71000519');
  await renderApp('/state/NY');
  await waitFor(() => expect(subtitle()).toHaveTextContent('2 of 8 visited'));
  expect(screen.getByTestId('town-row-New York')).toHaveTextContent(/1 of 6 visited/);

  await press('town-row-New York');
  expect(subtitle()).toHaveTextContent('1 of 6 visited · New York');
  expect(screen.getByTestId(`place-row-${BRIDGE}`)).toHaveTextContent(/Visited/);
  expect(screen.getByTestId(`place-row-${HEIGHTS}`)).not.toHaveTextContent(/Visited/);

  await press('filter-not-visited');
  expect(shownPlaces()).not.toContain(BRIDGE);
  expect(subtitle()).toHaveTextContent('5 places · 1 of 6 visited · New York');
  await press('back');
  expect(screen.queryByTestId('town-row-Albany')).toBeNull();
});

test('a road lists its places in order, either way, and leads into the next state', async () => {
  await renderApp('/along/nv/us 95');
  expect(shownPlaces()).toEqual(['81000382', '82003213']);
  expect(screen.getByTestId('along-course')).toHaveTextContent(/^Boulder City to Goldfield/);
  await press('along-reverse');
  expect(shownPlaces()).toEqual(['82003213', '81000382']);
  expect(screen.queryByTestId('along-next-state')).toBeNull();
  screen.unmount();

  await renderApp('/along/VA/US 1');
  await press('along-next-state');
  expect(subtitle()).toHaveTextContent(/District of Columbia$/);
});

test.each([
  ['/along/NV/I-80', 'No listed place along this road'],
  ['/along/NY/US 95', 'The atlas has no road named US 95 in NY'],
  ['/state/NY/county/Atlantis', 'The register has no county named Atlantis in NY'],
])('%s says "%s"', async (path, message) => {
  await renderApp(path);
  expect(screen.getByText(message)).toBeOnTheScreen();
});
