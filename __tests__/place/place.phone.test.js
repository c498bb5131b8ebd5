import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import * as Linking from 'expo-linking';
import { Platform, Share } from 'react-native';
import { openDirections } from '../../src/services/device/links.js';
import { renderApp } from '../support/renderApp.js';

const field = (name) => screen.queryByTestId(`field-${name}`);

test('shows the record, with the name as listed and added details set apart', async () => {
  await renderApp('/place/66000884');
  expect(screen.getByTestId('place-name')).toHaveTextContent('Mark Twain House');
  expect(field('listedName')).toHaveTextContent(/Twain, Mark, House/);
  expect(field('address')).toHaveTextContent(/351 Farmington Ave/);
  expect(field('listedDate')).toHaveTextContent(/October 15, 1966/);
  expect(field('isLandmark')).toHaveTextContent(/since December 29, 1962/);
  expect(field('architect')).toHaveTextContent(/Edward Tuckerman Potter/);
  expect(screen.getByText('Not part of the federal record.')).toBeOnTheScreen();
  expect(screen.getByText('Listed does not mean open to the public')).toBeOnTheScreen();
});

test('the address is at the top, and the header takes the name once it has scrolled away', async () => {
  await renderApp('/place/66000884');
  expect(screen.getByTestId('place-address')).toHaveTextContent(/351 Farmington Ave/);
  const title = () => screen.getAllByRole('heading')[0];
  const scrollTo = (y) =>
    fireEvent.scroll(screen.getByTestId('place-page'), { nativeEvent: { contentOffset: { y } } });
  fireEvent(screen.getByTestId('place-hero'), 'layout', {
    nativeEvent: { layout: { y: 0, height: 70 } },
  });
  scrollTo(60);
  expect(title()).toHaveTextContent('Building');
  scrollTo(80);
  expect(title()).toHaveTextContent('Mark Twain House');
  expect(title()).toHaveProp('numberOfLines', 1);
  scrollTo(0);
  expect(title()).toHaveTextContent('Building');
});

test('leaves out what the record lacks, and offers no directions with neither pin nor address', async () => {
  await renderApp('/place/78000607');
  expect([field('address'), field('listedDate'), field('architect')]).toEqual([null, null, null]);
  expect(screen.queryByText(/null|undefined|NaN/)).toBeNull();
  expect(screen.queryByTestId('directions')).toBeNull();
  expect(screen.getByText('This place has no pin on the map')).toBeOnTheScreen();
});

test("Directions hands the place's position to the maps app, or says that there is none", async () => {
  await renderApp('/place/66000523');
  fireEvent.press(screen.getByTestId('directions'));
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'maps://?daddr=40.7057,-73.9964&q=Brooklyn%20Bridge',
      android: 'geo:40.7057,-73.9964?q=40.7057,-73.9964(Brooklyn%20Bridge)',
    }),
  );

  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));
  fireEvent.press(screen.getByTestId('directions'));
  expect(await screen.findByText('No maps app could be opened')).toBeOnTheScreen();
});

test('with no pin, Directions hands over the address as text', async () => {
  const place = { lat: null, address: '1 Bowling Green & #2', city: 'New York', state: 'New York' };
  await openDirections(place);
  const address = '1%20Bowling%20Green%20%26%20%232%2C%20New%20York%2C%20New%20York';
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({ ios: `maps://?daddr=${address}`, android: `geo:0,0?q=${address}` }),
  );
});

test('a place can be shared and cited', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await renderApp('/place/66000884');
  fireEvent.press(screen.getByTestId('share-place'));
  fireEvent.press(screen.getByTestId('copy-citation'));
  await screen.findByText('Copied');

  expect(share.mock.calls[0][0].message).toMatch(/^Mark Twain House\n351 Farmington.*\nhttps:/s);
  expect(setStringAsync).toHaveBeenLastCalledWith(
    'National Park Service, “Mark Twain House,” Hartford, Connecticut, National Register of ' +
      'Historic Places, reference no. 66000884, listed October 15, 1966, ' +
      'https://npgallery.nps.gov/AssetDetail/NRIS/66000884',
  );
});

test('the page tells what to look for in the style, and ends with the nearest places', async () => {
  await renderApp('/place/85002934');
  expect(screen.getByTestId('style-card')).toHaveTextContent(/Renaissance.*General to the style/);
  expect(screen.queryByTestId('place-row-85002934')).toBeNull();
  fireEvent.press(screen.getByTestId('place-row-95000531'));
  expect(await screen.findByTestId('place-name')).toHaveTextContent('Architects Building');
});

test('an amendment to a withheld place says why it has no pin, and offers no way there', async () => {
  await renderApp('/place/93001622');
  expect(screen.getByTestId('no-pin')).toHaveTextContent(/location is withheld/);
  expect([screen.queryByTestId('directions'), screen.queryByTestId('nearest')]).toEqual([
    null,
    null,
  ]);
});
