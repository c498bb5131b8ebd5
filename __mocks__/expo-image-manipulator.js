// expo-image-manipulator's interface over real files. No pixels are drawn: an "image" is the JSON
// `{ width, height }`, and any other file that exists counts as one of 1024 by 768.
import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

async function sizeOf(uri) {
  const text = await new File(uri).text();
  const { width, height } = text.startsWith('{') ? JSON.parse(text) : { width: 1024, height: 768 };
  return { width, height };
}

const imageRef = (size) => ({
  ...size,
  release: () => {},
  async saveAsync({ format, base64 }) {
    const file = new File(Paths.cache, `${randomUUID()}.${format}`);
    file.write(JSON.stringify({ ...size, format }));
    return { ...size, uri: file.uri, base64: base64 ? await file.base64() : undefined };
  },
});

export const ImageManipulator = {
  manipulate(uri) {
    let size = sizeOf(uri);
    const context = {
      resize(wanted) {
        size = size.then(({ width, height }) => ({
          width: wanted.width ?? Math.round((width * wanted.height) / height),
          height: wanted.height ?? Math.round((height * wanted.width) / width),
        }));
        return context;
      },
      renderAsync: async () => imageRef(await size),
      release: () => {},
    };
    return context;
  },
};
