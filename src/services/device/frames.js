import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { discardTemporaryFile } from './temporaryFiles';

export const LONGEST_EDGE = 1280;
const JPEG = { format: SaveFormat.JPEG, compress: 0.8, base64: true };

/**
 * An image as it is sent to an AI provider: `{ mediaType, base64 }`. It is drawn again from its
 * pixels, so none of its metadata (position, time, device) comes along.
 */
export async function toFrame(uri) {
  const context = ImageManipulator.manipulate(uri);
  const held = [context];
  try {
    const original = await context.renderAsync();
    held.push(original);
    const longerSide = original.width >= original.height ? 'width' : 'height';
    context.resize({ [longerSide]: Math.min(original[longerSide], LONGEST_EDGE) });
    const resized = await context.renderAsync();
    held.push(resized);
    const saved = await resized.saveAsync(JPEG);
    discardTemporaryFile(saved.uri);
    return { mediaType: 'image/jpeg', base64: saved.base64 };
  } finally {
    // A decoded photograph holds tens of megabytes that the garbage collector cannot see.
    held.forEach((nativeObject) => nativeObject.release());
  }
}
