import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera, cameraState } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { locationState, watchHeadingAsync } from 'expo-location';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { AppState, Platform } from 'react-native';
import { press, renderApp, setOnline } from '../support/renderApp.js';
import { face, FLATIRON, identify, openFacing, standSouthOfFlatiron } from './support.js';

const returnToApp = () =>
  act(async () => AppState.addEventListener.mock.calls.forEach(([, listen]) => listen('active')));

beforeEach(() => {
  standSouthOfFlatiron();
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
});
