import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useFilterStore } from '../../src/store/filterStore.js';
import { openSampleRegister } from '../support/registers.js';
import { renderApp } from '../support/renderApp.js';
import { subtitle } from './support.js';

const countWhere = (condition) =>
  openSampleRegister().get(`SELECT count(*) AS count FROM Place WHERE ${condition}`).count;

test('drills down from a state to a town to a place, with counts from the register', async () => {
  await renderApp();
  expect(subtitle()).toHaveTextContent(`${countWhere('1')} places on the National Register`);
  expect(screen.getByText('A small sample, not the whole register.')).toBeOnTheScreen();

  fireEvent.press(screen.getByTestId('state-row-NY'));
  expect(subtitle()).toHaveTextContent(`${countWhere("stateCode = 'NY'")} places`);

  fireEvent.press(screen.getByRole('button', { name: 'Albany, 1 place' }));
  const row = screen.getByTestId('place-row-71000519');
  expect(within(row).getByText('Building · Listed 1971')).toBeOnTheScreen();
  expect(within(row).getByText('Landmark')).toBeOnTheScreen();

  fireEvent.press(row);
  expect(screen.getByTestId('place-name')).toHaveTextContent('New York State Capitol');
});

test('places with no town are grouped last, and have a link', async () => {
  await renderApp('/state/ny');
  expect(screen.getAllByTestId(/^town-row-/).at(-1)).toHaveTextContent(/Multiple\/unspecified/);
  screen.unmount();

  await renderApp('/state/NY/Multiple%2Funspecified');
  expect(screen.getByTestId('place-row-66000058')).toBeOnTheScreen();
});

test('typing narrows the list, and a dead end offers the whole list back', async () => {
  await renderApp();
  fireEvent.changeText(screen.getByTestId('narrow-field'), 'YORK n');
  expect(screen.getAllByTestId(/^state-row-/)).toHaveLength(1);

  fireEvent.changeText(screen.getByTestId('narrow-field'), 'ontario');
  fireEvent.press(screen.getByRole('button', { name: 'Show the whole list' }));
  await act(async () => {});
  expect(screen.getByTestId('state-row-AL')).toBeOnTheScreen();
});

test('filters change every count, and can be cleared when nothing fits', async () => {
  await renderApp('/state/NY');
  act(() => useFilterStore.getState().changeFilters({ kind: 'district' }));
  expect(subtitle()).toHaveTextContent('1 place');

  act(() => useFilterStore.getState().changeFilters({ kind: 'ship' }));
  expect(screen.getByText('No place here fits the filters')).toBeOnTheScreen();
  fireEvent.press(screen.getAllByRole('button', { name: 'Clear filters' }).at(-1));
  expect(screen.getByTestId('town-row-Albany')).toBeOnTheScreen();
});

test.each([
  ['/state/ZZ', 'No state or territory has the code ZZ'],
  ['/state/NY/Atlantis', 'The register lists nothing in Atlantis, NY'],
])('%s says that it is unknown, and leads home', async (path, message) => {
  await renderApp(path);
  expect(screen.getByText(message)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Browse the atlas' }));
  expect(await screen.findByTestId('state-row-NY')).toBeOnTheScreen();
});
