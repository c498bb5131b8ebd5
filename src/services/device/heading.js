import { watchHeadingAsync } from 'expo-location';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { cameraHeading } from '../../domain/identify/cameraHeading.js';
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

// At rest, iOS's accelerometer points at the ground and Android's at the sky.
const skyward = ({ x, y, z }) => (Platform.OS === 'ios' ? { x: -x, y: -y, z: -z } : { x, y, z });

function watchSensors(onReadings, onMissing) {
  const vectors = {};
  return Object.entries({ gravity: Accelerometer, field: Magnetometer }).map(([name, sensor]) => {
    sensor.isAvailableAsync().then((isAvailable) => isAvailable || onMissing());
    sensor.setUpdateInterval(SENSOR_INTERVAL_MS);
    return sensor.addListener((sample) => {
      vectors[name] = smoothed(vectors[name], sample);
      if (vectors.gravity && vectors.field) onReadings(skyward(vectors.gravity), vectors.field);
    });
  });
}

/**
 * Reports where the camera points, in whole degrees from true north (null while it points at the
 * ground), as `onHeading({ degrees, isCalibrated })`. Returns a function that stops it.
 *
 * The system's heading follows the phone's top edge, which is not where the camera points once the
 * phone is tilted or on its side. It gives only the declination and the accuracy.
 */
export function watchHeading(onHeading, onNoCompass) {
  let compass = null;

  function report(up, field) {
    const magnetic = cameraHeading(up, field);
    const declination = compass ? declinationOf(compass) : 0;
    // iOS reports no field at all until its compass has been calibrated.
    const hasField = Math.hypot(field.x, field.y, field.z) > 0;
    onHeading({
      degrees: magnetic === null ? null : wrapDegrees(Math.round(magnetic + declination)),
      isCalibrated: hasField && (!compass || compass.accuracy >= CALIBRATED),
    });
  }

  const sensorWatches = watchSensors(report, onNoCompass);
  const compassWatch = watchHeadingAsync((reading) => {
    compass = reading;
  }, onNoCompass).catch(() => void onNoCompass());

  return () => {
    sensorWatches.forEach((watch) => watch.remove());
    compassWatch.then((watch) => watch?.remove());
  };
}
