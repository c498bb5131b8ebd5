import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { cameraState } from 'expo-camera';
import { Directory, Paths } from 'expo-file-system';
import { locationState } from 'expo-location';
import { placesWithin } from '../../src/services/register/within.js';
import { startProviders } from '../standIns/providers.js';
import { saveAiKey } from '../support/aiKey.js';
import { storedIdentifications } from '../support/identifications.js';
import { connect } from '../support/network.js';
import { press, setOnline } from '../support/renderApp.js';
import {
  face,
  FLATIRON,
  identify,
  openFacing,
  SOUTH_OF_FLATIRON,
  standSouthOfFlatiron,
} from './support.js';

jest.mock('../../src/services/register/within.js', () => ({ placesWithin: jest.fn() }));
const actual = jest.requireActual('../../src/services/register/within.js');

const EMPIRE_STATE = '82001192';

const matches = (confidences) => ({
  matches: confidences.map(([refNumber, confidence]) => ({ refNumber, confidence })),
});

async function startWithKey() {
  const ai = await connect(startProviders());
  await saveAiKey();
  await openFacing(0);
  return ai;
}

beforeEach(() => {
  standSouthOfFlatiron();
  placesWithin.mockImplementation(actual.placesWithin);
});

test('a place ahead needs a connection', async () => {
  await startWithKey();
  await setOnline(false);
  await screen.findByText('Needs a connection');
  await waitFor(() => expect(screen.getByTestId('identify')).toBeDisabled());
});

test('the position is taken afresh, and with nothing ahead no call is made', async () => {
  const ai = await startWithKey();
  locationState.position = { lat: 44, lon: -107 };
  await identify();
  await screen.findByText('No listed places in that direction');
  expect(ai.requests).toEqual([]);
});

test('"no listed places" goes once the camera is turned towards one', async () => {
  await startWithKey();
  await face(180);
  await identify();
  await screen.findByText('No listed places in that direction');
  await face(0);
  expect(screen.queryByText('No listed places in that direction')).toBeNull();
});

test('inside a district with no pin ahead, the district is named', async () => {
  locationState.position = { lat: 32.0725, lon: -81.0885 };
  placesWithin.mockReturnValue([]);
  await startWithKey();
  await identify();
  expect(await screen.findByTestId('no-candidates')).toHaveTextContent(/you are in Savannah/);
  expect(screen.getByText('You are in this district')).toBeOnTheScreen();
});

test('the match and its alternates are shown, stored and linked', async () => {
  // No two places in the sample register lie within 500 m of each other.
  placesWithin.mockImplementation((register, at) => actual.placesWithin(register, at, 2000));
  const ai = await startWithKey();
  ai.answerWith(
    matches([
      ['66000884', 0.9],
      [FLATIRON, 0.4],
      [EMPIRE_STATE, 0.29],
    ]),
  );
  await identify();
  await screen.findByText('Best match');
  expect(screen.getByTestId(`place-row-${FLATIRON}`)).toHaveTextContent(/40%/);
  expect(screen.getByTestId(`place-row-${EMPIRE_STATE}`)).toHaveTextContent(/29%/);
  expect(screen.queryByText('Mark Twain House')).toBeNull();
  expect(ai.requests[0].body).not.toMatch(/40\.74|73\.98/);
  expect(Paths.cache.list().filter(({ name }) => /\.jpe?g$/.test(name))).toEqual([]);
  expect(storedIdentifications()).toMatchObject([
    {
      ...SOUTH_OF_FLATIRON,
      headingDeg: 0,
      candidateIds: [FLATIRON, EMPIRE_STATE],
      resultPlaceId: FLATIRON,
      confidence: 0.4,
      alternates: [{ placeId: EMPIRE_STATE, confidence: 0.29 }],
    },
  ]);
  await press(`place-row-${FLATIRON}`);
  expect(await screen.findByTestId('mark-visited')).toBeOnTheScreen();
});

test('just under 40% is not confident, and no match is "None of these"', async () => {
  const ai = await startWithKey();
  ai.answerWith(matches([[FLATIRON, 0.399]]));
  await identify();
  await screen.findByText('Not confident — possibly none');
  expect(screen.getByText('39%')).toBeOnTheScreen();

  ai.answerWith(matches([]));
  await press('identify-another');
  await identify();
  expect(await screen.findByText('None of these')).toBeOnTheScreen();
});

test('a result that cannot be stored is still shown', async () => {
  const ai = await startWithKey();
  ai.answerWith(matches([[FLATIRON, 0.8]]));
  // A folder in the file's place cannot be written to.
  new Directory(Paths.cache, 'identifications.jsonl').create();
  await identify();
  await screen.findByText('80%');
  expect(screen.getByText('This result was not kept')).toBeOnTheScreen();
});

test('each failure is named, and can be retried', async () => {
  const ai = await startWithKey();
  ai.failWith('busy');
  await identify();
  await screen.findByText('Provider busy, try again shortly');

  locationState.position = null;
  await press('ai-retry');
  await screen.findByText(/position could not be found/);

  locationState.position = SOUTH_OF_FLATIRON;
  cameraState.takesPictures = false;
  await press('ai-retry');
  await screen.findByText(/could not take a picture/);
  expect(ai.requests).toHaveLength(1);
  expect(storedIdentifications()).toEqual([]);
});

test('two taps in one moment pay for one request', async () => {
  const ai = await startWithKey();
  ai.answerWith(matches([[FLATIRON, 0.8]]));
  await waitFor(() => expect(screen.getByTestId('identify')).toBeEnabled());
  const button = screen.getByTestId('identify');
  act(() => [button, button].forEach((each) => fireEvent.press(each)));
  await screen.findByText('80%');
  expect(ai.requests).toHaveLength(1);
});

test('a slow answer can be cancelled', async () => {
  const ai = await startWithKey();
  ai.hold();
  await identify();
  await waitFor(() => expect(ai.requests).toHaveLength(1));
  fireEvent.press(screen.getByText('Cancel'));
  expect(await screen.findByTestId('identify')).toBeEnabled();
  expect(await screen.findByTestId('ai-failure')).toHaveTextContent(/bill/);
});
