import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { cameraState } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { findPlace } from '../../src/services/register/places.js';
import { lastComparison } from '../../src/services/thenAndNow/comparisons.js';
import { startLibrary, surveyOf } from '../standIns/library.js';
import { startProviders } from '../standIns/providers.js';
import { saveAiKey } from '../support/aiKey.js';
import { connect } from '../support/network.js';
import { openSampleRegister } from '../support/registers.js';
import { renderApp, setOnline } from '../support/renderApp.js';

const PATH = '/place/85002934/then-and-now';
const place = findPlace(openSampleRegister(), '85002934');
const press = async (testID) => fireEvent.press(await screen.findByTestId(testID));

beforeEach(() => void (cameraState.status = 'granted'));

test('Compare stores the lists with the alignment, and they show again after a restart', async () => {
  await connect(startLibrary({ surveys: [surveyOf(place)] }));
  const ai = await connect(startProviders());
  ai.answerWith({ gone: ['The porch.'], survives: ['The roof.'], lookFor: [] });
  await saveAiKey();
  await renderApp(PATH);
  await press('photo-choice-1');
  await press('photo-zoom-in');
  fireEvent(screen.getByTestId('opacity-slider'), 'valueChange', 50);
  await waitFor(() => expect(screen.getByTestId('compare')).toBeEnabled());
  await press('compare');
  await screen.findByText('The porch.');
  expect(await lastComparison(place.id)).toMatchObject({
    photoId: 'zz85002934-2',
    opacity: 50,
    scale: 1.1,
  });

  screen.unmount();
  setOnline(false);
  await renderApp(PATH);
  expect(await screen.findByText('The roof.')).toBeVisible();
  await screen.findByText('Needs a connection');
  expect(screen.getByTestId('compare')).toBeDisabled();
  expect(ai.prompts).toHaveLength(1);
});

test('a photo from the device is lined up with no key, and its copy is deleted', async () => {
  const copy = new File(Paths.cache, 'picked.jpg');
  copy.write('{"width":4000,"height":3000}');
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: copy.uri }] });
  await renderApp(PATH);
  await press('pick-photo');
  await screen.findByTestId('movable-photo');
  await screen.findByTestId('add-key');
  expect(screen.getByTestId('compare')).toBeDisabled();
  expect(copy.exists).toBe(false);
});

test('a denied camera is explained, with the way to the settings', async () => {
  cameraState.status = 'denied';
  await renderApp(PATH);
  expect(await screen.findByTestId('open-system-settings')).toBeVisible();
});
