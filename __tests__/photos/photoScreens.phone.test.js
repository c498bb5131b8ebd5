import { fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { findPlace } from '../../src/services/register/places.js';
import { RIGHTS, startLibrary, surveyOf } from '../standIns/library.js';
import { connect } from '../support/network.js';
import { openSampleRegister } from '../support/registers.js';
import { renderApp, setOnline } from '../support/renderApp.js';

const place = findPlace(openSampleRegister(), '85002934');
const press = async (testID) => fireEvent.press(await screen.findByTestId(testID));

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
