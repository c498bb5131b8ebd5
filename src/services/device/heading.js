import { watchHeadingAsync } from 'expo-location';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { cameraHeading } from '../../utils/cameraHeading.js';
import { wrapDegrees } from '../../utils/geo.js';

// Accuracy 2 is within 35 degrees, which is also how far Identify looks to either side.
const CALIBRATED = 2;
// Other negative values are real: Android gives them just west of north.
const TRUE_NORTH_UNKNOWN = -1;
const SENSOR_INTERVAL_MS = 100;
const NEW_SAMPLE_WEIGHT = 0.5;

const declinationOf = ({ trueHeading, magHeading }) =>
  trueHeading === TRUE_NORTH_UNKNOWN ? 0 : trueHeading - magHeading;

function smoothed(previous, sample) {
  if (!previous) return sample;
  const blend = (axis) => previous[axis] + NEW_SAMPLE_WEIGHT * (sample[axis] - previous[axis]);
  return { x: blend('x'), y: blend('y'), z: blend('z') };
}

/** Android's own heading follows the top edge, which flips when the camera tilts up. */
function watchCameraAxis(onMagneticHeading, onNoCompass) {
  const vectors = {};
  return Object.entries({ up: Accelerometer, field: Magnetometer }).map(([name, sensor]) => {
    sensor.isAvailableAsync().then((isAvailable) => isAvailable || onNoCompass());
    sensor.setUpdateInterval(SENSOR_INTERVAL_MS);
    return sensor.addListener((sample) => {
      vectors[name] = smoothed(vectors[name], sample);
      if (vectors.up && vectors.field) onMagneticHeading(cameraHeading(vectors.up, vectors.field));
    });
  });
}

/**
 * Reports where the camera points, in whole degrees from true north (null while it points at the
 * ground), as `onHeading({ degrees, isCalibrated })`. Returns a function that stops it.
 */
export function watchHeading(onHeading, onNoCompass) {
  const usesSensors = Platform.OS === 'android';
  let compass = null;

  function report(magnetic) {
    const declination = compass ? declinationOf(compass) : 0;
    onHeading({
      degrees: magnetic === null ? null : wrapDegrees(Math.round(magnetic + declination)),
      isCalibrated: !compass || compass.accuracy >= CALIBRATED,
    });
  }

  const sensorWatches = usesSensors ? watchCameraAxis(report, onNoCompass) : [];
  const compassWatch = watchHeadingAsync((reading) => {
    compass = reading;
    if (!usesSensors) report(reading.magHeading);
  }, onNoCompass).catch(() => void onNoCompass());

  return () => {
    sensorWatches.forEach((watch) => watch.remove());
    compassWatch.then((watch) => watch?.remove());
  };
}
