import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import PropTypes from 'prop-types';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

const UNASKED = { status: 'undetermined', answer: 'granted', starts: true, takesPictures: true };

/** For tests: the permission now, the user's answer if asked, and whether the camera works. */
export const cameraState = { ...UNASKED };
export const resetCamera = () => Object.assign(cameraState, UNASKED);

export const Camera = {
  async getCameraPermissionsAsync() {
    return { status: cameraState.status, granted: cameraState.status === 'granted' };
  },
  requestCameraPermissionsAsync: jest.fn(() => {
    cameraState.status = cameraState.answer;
    return Camera.getCameraPermissionsAsync();
  }),
};

/** Leaves a file in the cache folder, as the real one does, in the form the manipulator's mock reads. */
async function takePictureAsync() {
  if (!cameraState.takesPictures) throw new Error('Image could not be captured');
  const size = { width: 3024, height: 4032 };
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.write(JSON.stringify({ ...size, exif: { GPSLatitude: 41.767 } }));
  return { uri: file.uri, ...size };
}

export function CameraView({ ref, onCameraReady, onMountError }) {
  useImperativeHandle(ref, () => ({ takePictureAsync }), []);
  const start = useEffectEvent(() =>
    cameraState.starts ? onCameraReady() : onMountError({ message: 'Camera is in use' }),
  );
  useEffect(() => void start(), []);
  return null;
}

CameraView.propTypes = {
  ref: PropTypes.any,
  onCameraReady: PropTypes.func.isRequired,
  onMountError: PropTypes.func.isRequired,
};
