import { Camera } from 'expo-camera';
import { toFrame } from './frames.js';
import { permissionReader } from './permission.js';
import { discardTemporaryFile } from './temporaryFiles';

/** A picture that could not be taken, with a message fit to show. */
class CameraError extends Error {
  name = 'CameraError';

  constructor(cause) {
    super('The camera could not take a picture. Try again.', { cause });
  }
}

export const cameraPermission = permissionReader({
  read: () => Camera.getCameraPermissionsAsync(),
  request: () => Camera.requestCameraPermissionsAsync(),
});

/** One frame of what a CameraView sees. No file is left behind. */
export async function captureFrame(view) {
  try {
    const { uri } = await view.takePictureAsync({ shutterSound: false });
    return await toFrame(uri).finally(() => discardTemporaryFile(uri));
  } catch (error) {
    throw new CameraError(error);
  }
}
