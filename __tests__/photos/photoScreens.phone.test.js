import { act, screen, waitFor } from '@testing-library/react-native';
import { cameraState } from 'expo-camera';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { findPlace } from '../../src/services/register/places.js';
import { RIGHTS, startLibrary, surveyOf } from '../standIns/library.js';
import { connect } from '../support/network.js';
import { openSampleRegister } from '../support/registers.js';
import { press, renderApp, setOnline } from '../support/renderApp.js';

const place = findPlace(openSampleRegister(), '85002934');

test('after a failure and Retry, a thumbnail opens the viewer with its rights and source', async () => {
  const library = await connect(startLibrary({ surveys: [surveyOf(place)] }));
  library.fail('unavailable');
  await renderApp('/place/85002934');
  await screen.findByText('The Library of Congress is not answering');
  library.recover();
  await press('photos-retry');
  await press('thumbnail-0');
  expect(await screen.findByText(RIGHTS)).toBeVisible();
  await press('next-photo');
  await screen.findByText('Photo 2 of 3');
  await press('photo-source');
  expect(openBrowserAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^https:.*sp=2$/));
});

test('no connection is told apart from none found', async () => {
  await connect(startLibrary());
  setOnline(false);
  await renderApp('/place/85002934');
  expect(await screen.findByText('Photos need a connection')).toBeVisible();
  setOnline(true);
  expect(await screen.findByTestId('photos-none')).toBeVisible();
});

test('a block offers the browser and no Retry', async () => {
  (await connect(startLibrary())).fail('tooMany');
  await renderApp('/place/85002934/photo/any');
  await press('search-library');
  expect(openBrowserAsync).toHaveBeenLastCalledWith(expect.stringContaining('bagley'));
  expect(screen.queryByTestId('photos-retry')).toBeNull();
});

test('Retry brings back every picture that failed, not only its own', async () => {
  const library = await connect(startLibrary({ surveys: [surveyOf(place)] }));
  library.fail('unavailable', 'tile.loc.gov');
  cameraState.status = 'granted';
  await renderApp('/place/85002934/then-and-now');
  await waitFor(() => expect(screen.getAllByLabelText(/is not answering/)).toHaveLength(3));
  library.recover();
  await press('photos-retry');
  await waitFor(() => expect(screen.getAllByTestId('thumbnail-image')).toHaveLength(3));
});

test('after Clear cache, a covered screen fetches nothing until it is seen again', async () => {
  const library = await connect(startLibrary({ surveys: [surveyOf(place)] }));
  await renderApp('/place/85002934');
  await waitFor(() => expect(screen.getAllByTestId('thumbnail-image')).toHaveLength(3));
  await act(async () =>
    Linking.addEventListener.mock.lastCall[1]({ url: 'historicplaces:///settings' }),
  );
  await screen.findByTestId('cache-contents');
  const sent = library.requests.length;
  await press('clear-cache');
  await press('confirm');
  await screen.findByText('Cache cleared');
  await act(() => new Promise((resolve) => setTimeout(resolve, 500)));
  expect(library.requests).toHaveLength(sent);

  await press('back');
  await waitFor(() => expect(screen.getAllByTestId('thumbnail-image')).toHaveLength(3));
});
