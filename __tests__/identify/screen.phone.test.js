import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera, cameraState } from 'expo-camera';
import { Directory, Paths } from 'expo-file-system';
import { openSettings } from 'expo-linking';
import { locationState, watchHeadingAsync } from 'expo-location';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { AppState, Platform } from 'react-native';
import { placesWithin } from '../../src/services/register/within.js';
import { startProviders } from '../standIns/providers.js';
import { saveAiKey } from '../support/aiKey.js';
import { storedIdentifications } from '../support/identifications.js';
import { connect } from '../support/network.js';
import { renderApp, setOnline } from '../support/renderApp.js';
import { sensorReadings } from './pose.js';

jest.mock('../../src/services/register/within.js', () => ({ placesWithin: jest.fn() }));
const actual = jest.requireActual('../../src/services/register/within.js');

const [FLATIRON, EMPIRE_STATE] = ['79001603', '82001192'];
const SOUTH_OF_FLATIRON = { lat: 40.7401, lon: -73.9897 };

const press = async (testID) => fireEvent.press(await screen.findByTestId(testID));
const matches = (confidences) => ({
  matches: confidences.map(([refNumber, confidence]) => ({ refNumber, confidence })),
});
const returnToApp = () =>
  act(async () => AppState.addEventListener.mock.calls.forEach(([, listen]) => listen('active')));

/** Points the camera, tilted up at a building, where magnetic north is 13 degrees west of true. */
function face(degrees, { accuracy = 3, declination = -13, roll = 0 } = {}) {
  const magnetic = degrees - declination;
  const { up, field } = sensorReadings({ heading: magnetic, tilt: 20, roll });
  // The system's heading is the top edge's, and so points elsewhere.
  const magHeading = (magnetic + 180 - roll) % 360;
  const trueHeading = declination === 0 ? -1 : magHeading + declination;
  return act(async () => {
    watchHeadingAsync.mock.lastCall[0]({ magHeading, trueHeading, accuracy });
    for (let sample = 0; sample < 12; sample += 1) {
      Accelerometer.emit(Platform.OS === 'ios' ? { x: -up.x, y: -up.y, z: -up.z } : up);
      Magnetometer.emit(field);
    }
  });
}

async function openFacing(degrees) {
  await renderApp('/identify');
  await screen.findByText('Hold the phone upright');
  await face(degrees);
}

async function identify() {
  await waitFor(() => expect(screen.getByTestId('identify')).toBeEnabled());
  await press('identify');
}

async function startWithKey() {
  const ai = await connect(startProviders());
  await saveAiKey();
  await openFacing(0);
  return ai;
}

beforeEach(() => {
  cameraState.status = 'granted';
  Object.assign(locationState, { status: 'granted', position: SOUTH_OF_FLATIRON });
  placesWithin.mockImplementation(actual.placesWithin);
  AppState.addEventListener.mockClear();
});

describe('permissions', () => {
  test('are asked for only on a tap', async () => {
    cameraState.status = 'undetermined';
    locationState.status = 'undetermined';
    await renderApp('/identify');
    await screen.findByText('This needs the camera');
    expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
    await press('start-camera');
    const allow = await screen.findByTestId('identify-allow-location');
    await act(async () => fireEvent.press(allow));
    expect(await screen.findByTestId('live-camera')).toBeOnTheScreen();
  });

  test.each([
    ['Camera access is turned off', cameraState],
    ['Identify is unavailable without location', locationState],
  ])('"%s" leads to the settings, and goes once they are changed', async (title, permission) => {
    permission.status = 'denied';
    openSettings.mockClear();
    await renderApp('/identify');
    await screen.findByText(title);
    await press('open-system-settings');
    expect(openSettings).toHaveBeenCalledTimes(1);
    permission.status = 'granted';
    await returnToApp();
    expect(await screen.findByTestId('live-camera')).toBeOnTheScreen();
  });

  test('a camera that does not start can be tried again', async () => {
    cameraState.starts = false;
    await renderApp('/identify');
    await screen.findByText('The camera did not start');
    cameraState.starts = true;
    await press('start-camera');
    expect(await screen.findByTestId('live-camera')).toBeOnTheScreen();
  });
});

describe('the heading', () => {
  test("is the camera's, from true north, or from magnetic north until that is known", async () => {
    await openFacing(355);
    expect(screen.getByTestId('heading')).toHaveTextContent('355° N');
    await face(172);
    expect(screen.getByTestId('heading')).toHaveTextContent('172° S');
    await face(90, { declination: 0 });
    expect(screen.getByTestId('heading')).toHaveTextContent('90° E');
  });

  test('holds with the phone on its side', async () => {
    await openFacing(0);
    await face(45, { roll: 90 });
    expect(screen.getByTestId('heading')).toHaveTextContent('45° NE');
  });

  test('asks for a figure-eight while there is no magnetic field to read', async () => {
    await renderApp('/identify');
    await screen.findByText('Hold the phone upright');
    await act(async () => {
      Accelerometer.emit({ x: 0, y: 1, z: 0 });
      Magnetometer.emit({ x: 0, y: 0, z: 0 });
    });
    expect(screen.getByText(/figure-eight/)).toBeOnTheScreen();
  });

  test('asks for a figure-eight while the compass is uncalibrated', async () => {
    await openFacing(0);
    await face(0, { accuracy: 1 });
    expect(screen.getByText(/figure-eight/)).toBeOnTheScreen();
    await face(0, { accuracy: 2 });
    expect(screen.queryByText(/figure-eight/)).toBeNull();
  });

  test('is set by the user where there is no compass', async () => {
    if (Platform.OS === 'android') Magnetometer.isAvailableAsync.mockResolvedValueOnce(false);
    else watchHeadingAsync.mockRejectedValueOnce(new Error('Heading updates not available'));
    await renderApp('/identify');
    await press('face-SW');
    expect(screen.getByTestId('heading')).toHaveTextContent('225° SW');
  });

  test('and the camera stop when another tab is opened', async () => {
    const remove = jest.fn();
    watchHeadingAsync.mockResolvedValueOnce({ remove });
    await openFacing(0);
    await press('tab-passport');
    await screen.findByText('No visits yet');
    expect(remove).toHaveBeenCalled();
    expect(Magnetometer.hasListeners()).toBe(false);
    expect(screen.queryByTestId('live-camera', { includeHiddenElements: true })).toBeNull();
  });
});

describe('without the provider', () => {
  test('nothing ahead is reported with no key and no connection', async () => {
    await openFacing(180);
    await setOnline(false);
    await identify();
    expect(await screen.findByText('No listed places in that direction')).toBeOnTheScreen();
    await face(0);
    expect(screen.queryByText('No listed places in that direction')).toBeNull();
  });

  test('a place ahead needs a key', async () => {
    await openFacing(0);
    await screen.findByText(/Add your key in Settings/);
    await waitFor(() => expect(screen.getByTestId('identify')).toBeDisabled());
  });

  test('the nearest place ahead is named, and opens', async () => {
    await openFacing(180);
    expect(screen.queryByTestId('nearest-ahead')).toBeNull();
    await face(0);
    expect(await screen.findByTestId('nearest-ahead')).toHaveTextContent(/Flatiron.*\d+ ft N/);
    await press(`place-row-${FLATIRON}`);
    expect(await screen.findByTestId('mark-visited')).toBeOnTheScreen();
  });

  test('a place ahead needs a connection', async () => {
    await startWithKey();
    await setOnline(false);
    await screen.findByText('Needs a connection');
    await waitFor(() => expect(screen.getByTestId('identify')).toBeDisabled());
  });
});

describe('with a key', () => {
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
});
