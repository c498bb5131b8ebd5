import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { cameraState } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { findPlace } from '../../src/services/register/places.js';
import { listComparisons } from '../../src/services/thenAndNow/comparisons.js';
import { startLibrary, surveyOf } from '../standIns/library.js';
import { startProviders } from '../standIns/providers.js';
import { saveAiKey } from '../support/aiKey.js';
import { connect } from '../support/network.js';
import { openSampleRegister } from '../support/registers.js';
import { press, renderApp, setOnline } from '../support/renderApp.js';

const PATH = '/place/85002934/then-and-now';
const place = findPlace(openSampleRegister(), '85002934');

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
  expect(await listComparisons(place.id)).toMatchObject([
    { photoId: 'zz85002934-2', opacity: 50, scale: 1.1 },
  ]);

  screen.unmount();
  setOnline(false);
  await renderApp(PATH);
  expect(await screen.findByText('The roof.')).toBeVisible();
  await screen.findByText('Needs a connection');
  expect(screen.getByTestId('compare')).toBeDisabled();
  expect(ai.prompts).toHaveLength(1);
});

async function compare(ai, gone) {
  ai.answerWith({ gone: [gone], survives: [], lookFor: [] });
  await waitFor(() => expect(screen.getByTestId('compare')).toBeEnabled());
  await press('compare');
  await screen.findByText(gone);
}

async function pickOwnPhoto() {
  const copy = new File(Paths.cache, 'picked.jpg');
  copy.write('{"width":4000,"height":3000}');
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: copy.uri }] });
  await press('pick-photo');
  await screen.findByLabelText('A photo from this device');
  return copy;
}

test('each comparison comes back with its own photo, alignment and opacity', async () => {
  await connect(startLibrary({ surveys: [surveyOf(place)] }));
  const ai = await connect(startProviders());
  await saveAiKey();
  await renderApp(PATH);
  await press('photo-choice-1');
  await press('photo-zoom-in');
  fireEvent(screen.getByTestId('opacity-slider'), 'valueChange', 35);
  await compare(ai, 'The porch.');
  await pickOwnPhoto();
  fireEvent(screen.getByTestId('opacity-slider'), 'valueChange', 80);
  await compare(ai, 'The tower.');

  screen.unmount();
  await renderApp(PATH);
  await screen.findByLabelText('A photo from this device');
  expect(screen.getByTestId('opacity-value')).toHaveTextContent('Photo at 80%');
  await waitFor(() => expect(screen.getAllByTestId('line-up-again')).toHaveLength(2));
  fireEvent.press(screen.getAllByTestId('line-up-again')[1]);
  expect(await screen.findByTestId('photo-choice-1')).toBeChecked();
  await compare(ai, 'The fence.');
  expect((await listComparisons(place.id))[0]).toMatchObject({
    photoId: 'zz85002934-2',
    opacity: 35,
    scale: 1.1,
  });

  screen.unmount();
  cameraState.status = 'denied';
  await renderApp(PATH);
  await screen.findByText('A photo from this device');
  expect(screen.getAllByTestId('comparison')).toHaveLength(3);
  expect(screen.getByText('The porch.')).toBeVisible();
});

test('a comparison that fails after the screen was left and opened again says so', async () => {
  const ai = await connect(startProviders());
  await saveAiKey();
  await renderApp('/place/85002934');
  await press('open-then-and-now');
  await pickOwnPhoto();
  ai.failWith('busy');
  const release = ai.hold();
  await waitFor(() => expect(screen.getByTestId('compare')).toBeEnabled());
  await press('compare');
  await screen.findByTestId('comparing');
  await press('back');
  await press('open-then-and-now');
  await screen.findByTestId('comparing');
  release();
  expect(await screen.findByText('Provider busy, try again shortly')).toBeVisible();
});

test('a photo from the device is lined up with no key, and its copy is deleted', async () => {
  await renderApp(PATH);
  const copy = await pickOwnPhoto();
  await screen.findByTestId('add-key');
  expect(screen.getByTestId('compare')).toBeDisabled();
  expect(copy.exists).toBe(false);
});

test('a denied camera is explained, with the way to the settings', async () => {
  cameraState.status = 'denied';
  await renderApp(PATH);
  expect(await screen.findByTestId('open-system-settings')).toBeVisible();
});
