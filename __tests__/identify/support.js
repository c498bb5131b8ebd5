import { act, screen, waitFor } from '@testing-library/react-native';
import { cameraState } from 'expo-camera';
import { locationState, watchHeadingAsync } from 'expo-location';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { press, renderApp } from '../support/renderApp.js';
import { sensorReadings } from './pose.js';

export const FLATIRON = '79001603';
export const SOUTH_OF_FLATIRON = { lat: 40.7401, lon: -73.9897 };

export function standSouthOfFlatiron() {
  cameraState.status = 'granted';
  Object.assign(locationState, { status: 'granted', position: SOUTH_OF_FLATIRON });
}

/** Points the camera, tilted up at a building, where magnetic north is 13 degrees west of true. */
export function face(degrees, { accuracy = 3, declination = -13, roll = 0 } = {}) {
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

export async function openFacing(degrees) {
  await renderApp('/identify');
  await screen.findByText('Hold the phone upright');
  await face(degrees);
}

export async function identify() {
  await waitFor(() => expect(screen.getByTestId('identify')).toBeEnabled());
  await press('identify');
}
