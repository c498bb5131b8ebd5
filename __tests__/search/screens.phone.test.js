import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { locationState, requestForegroundPermissionsAsync } from 'expo-location';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { rememberPlace } from '../../src/services/search/recentPlaces.js';
import { renderApp } from '../support/renderApp.js';

const BROOKLYN_HEIGHTS = { lat: 40.696, lon: -73.995 };

const type = (text) => fireEvent.changeText(screen.getByTestId('search-field'), text);
async function press(testID) {
  fireEvent.press(await screen.findByTestId(testID));
  // Lets a position that the tap asked for arrive.
  await act(async () => {});
}
const rows = () => screen.queryAllByTestId(/^place-row-/);

describe('Search', () => {
  test('offers ideas, then shows what is typed with its town and state', async () => {
    await renderApp('/search');
    fireEvent.press(screen.getByText('350 Fifth Ave'));
    expect(await screen.findByTestId('place-row-82001192')).toHaveTextContent(
      /Empire State Building350 Fifth Ave.Built 1931.*New York, New York/,
    );

    type('hull');
    type('old ironsides');
    expect(await screen.findByText('Also called Old Ironsides')).toBeOnTheScreen();
    expect(rows()).toHaveLength(1);

    type('h');
    expect(await screen.findByTestId('search-ideas')).toBeOnTheScreen();
  });

  test('says what a slip was taken for, and when nothing matches', async () => {
    await renderApp('/search?q=montecello');
    expect(await screen.findByText('Showing results for “monticello”')).toBeOnTheScreen();
    type('taj mahal');
    expect(await screen.findByText('No listed place matches')).toBeOnTheScreen();
  });

  test('exports its results', async () => {
    await renderApp('/search?q=monticello');
    await press('export-places');
    await press('export-gpx');
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    expect(new File(shareAsync.mock.lastCall[0]).textSync()).toMatch(/<wpt lat="38[^]*Monticello/);
  });

  test('says which words were set aside', async () => {
    await renderApp('/search?q=hoover%20dam%20tour');
    expect(await screen.findByText('Close matches, without “tour”')).toBeOnTheScreen();
  });

  test('puts a town above the places, and opens it', async () => {
    await renderApp('/search?q=philly');
    await press('search-town-PA-Philadelphia');
    expect(await screen.findByTestId('town-screen')).toHaveTextContent(/Independence National/);
  });

  test('gives the places of an area that is no town or county', async () => {
    await renderApp('/search?q=new%20england');
    expect(await screen.findByTestId('search-topic')).toHaveTextContent(/Places in New England/);
  });

  test('opens a topic as a list', async () => {
    await renderApp('/search?q=churches%20in%20new%20england');
    expect(await screen.findByTestId('search-topic')).toHaveTextContent(/Churches in New England/);
    await press('search-topic');
    const topic = within(await screen.findByTestId('topic-screen'));
    expect(topic.getAllByTestId(/^place-row-/)).toHaveLength(2);
  });

  test('asks for the position only when "near me" needs it', async () => {
    locationState.position = BROOKLYN_HEIGHTS;
    await renderApp('/search?q=bridges%20near%20me');
    await press('search-locate');
    expect(await screen.findByText('Bridges near you')).toBeOnTheScreen();
    expect(screen.getByTestId('place-row-66000523')).toHaveTextContent(/0\.\d mi/);
  });

  test('offers the places last opened, until they are cleared', async () => {
    await rememberPlace('66000315');
    await renderApp('/search');
    expect(await screen.findByTestId('recent-66000315')).toHaveTextContent(/Hull House/);
    fireEvent.press(screen.getByLabelText('Clear recently opened places'));
    await waitFor(() => expect(screen.queryByTestId('recent-places')).toBeNull());
  });

  test('shows distances once the position is known', async () => {
    Object.assign(locationState, { status: 'granted', position: { lat: 47.6, lon: -117.4 } });
    await renderApp('/search?q=empire');
    await waitFor(() =>
      expect(screen.getByTestId('place-row-77001361')).toHaveTextContent(
        /Spokane, Washington\d\.\d mi/,
      ),
    );
  });

  test('is narrowed by the chips, and offers to clear them', async () => {
    await renderApp('/search?q=empire');
    await press('filter-landmarks');
    expect(rows()).toHaveLength(1);

    await press('filter-style');
    expect(screen.getAllByTestId(/^filter-option-/).at(-1)).toHaveTextContent(/Art Deco1/);
    expect(screen.queryByTestId('filter-option-Greek Revival')).toBeNull();
    await press('filter-option-Art Deco');
    expect(screen.getByLabelText('Style: Art Deco')).toBeOnTheScreen();

    type('flatiron');
    expect(
      await screen.findByText('Some places match the words, but not the filters.'),
    ).toBeOnTheScreen();
    fireEvent.press(screen.getByText('Clear filters'));
    await waitFor(() => expect(rows()).toHaveLength(2));
  });
});

describe('An architect or style', () => {
  test('lists the places that have it', async () => {
    await renderApp('/tagged/architect/Charles%20Bulfinch');
    expect(await screen.findByText('2 places by this architect or builder')).toBeOnTheScreen();
    expect(await screen.findByText('Faneuil Hall')).toBeOnTheScreen();
  });

  test('that no place has says so', async () => {
    await renderApp('/tagged/style/Martian');
    expect(screen.getByText('No listed place has this architect or style')).toBeOnTheScreen();
  });
});

describe('Near me', () => {
  beforeEach(() => requestForegroundPermissionsAsync.mockClear());

  test('asks only when tapped, then lists 20 places and the district around', async () => {
    locationState.position = BROOKLYN_HEIGHTS;
    await renderApp();
    expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    await press('near-me');
    expect(await screen.findByTestId('inside-66000524')).toBeOnTheScreen();
    await waitFor(() => expect(rows()).toHaveLength(20));
    expect(screen.getByTestId('place-row-66000523')).toHaveTextContent(/0\.\d mi N/);

    locationState.position = null;
    await waitFor(() => expect(screen.getByTestId('nearby-refresh')).toBeEnabled());
    await press('nearby-refresh');
    expect(await screen.findByText('Try again')).toBeOnTheScreen();
    expect(screen.queryByTestId('inside-66000524')).toBeNull();
  });

  test('goes away when refused', async () => {
    locationState.answer = 'denied';
    await renderApp();
    await press('near-me');
    await waitFor(() => expect(screen.queryByTestId('near-me')).toBeNull());
  });

  test('can be tried again after a failed fix', async () => {
    locationState.status = 'granted';
    await renderApp('/nearby');
    const retry = await screen.findByText('Try again');
    locationState.position = BROOKLYN_HEIGHTS;
    fireEvent.press(retry);
    expect(await screen.findByText('Nearest places')).toBeOnTheScreen();
  });
});
