import { File, Paths } from 'expo-file-system';
import { captureFrame } from '../../src/services/device/camera.js';
import { LONGEST_EDGE, toFrame } from '../../src/services/device/frames.js';

function imageFile(image) {
  const file = new File(Paths.cache, 'picture.jpg');
  file.write(JSON.stringify(image));
  return file.uri;
}

const decoded = ({ base64 }) => JSON.parse(atob(base64));
const cachedNames = () => Paths.cache.list().map(({ name }) => name);

test.each([
  ['wide', [4000, 3000], [LONGEST_EDGE, 960]],
  ['tall', [3000, 4000], [960, LONGEST_EDGE]],
  ['small', [640, 480], [640, 480]],
])('a %s image becomes a JPEG that fits and is never enlarged', async (_, from, to) => {
  const frame = await toFrame(imageFile({ width: from[0], height: from[1] }));
  expect(frame.mediaType).toBe('image/jpeg');
  expect(decoded(frame)).toEqual({ width: to[0], height: to[1], format: 'jpeg' });
});

test('the image that a frame is made from stays, and nothing else does', async () => {
  await toFrame(imageFile({ width: 640, height: 480 }));
  expect(cachedNames()).toEqual(['picture.jpg']);
});

test('a captured picture is deleted', async () => {
  const uri = imageFile({ width: 640, height: 480 });
  await captureFrame({ takePictureAsync: async () => ({ uri }) });
  expect(cachedNames()).toEqual([]);
});

test('a picture that cannot be read is deleted too, and the error is fit to show', async () => {
  const file = new File(Paths.cache, 'damaged.jpg');
  file.write('{');
  await expect(captureFrame({ takePictureAsync: async () => file })).rejects.toThrow(
    'The camera could not take a picture',
  );
  expect(cachedNames()).toEqual([]);
});
