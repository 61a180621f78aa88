import { Skia } from '@shopify/react-native-skia';
import { ImageManipulator } from 'expo-image-manipulator';

import { cachedImage, loadingImage } from '../imageCache';

jest.mock('@/constants/media', () => ({
  ...jest.requireActual('@/constants/media'),
  IMAGE_CACHE_BYTES: 1_000_000,
}));
jest.mock('@/services/storage/assets', () => ({ assetUri: async (id) => id }));
jest.mock('expo-file-system', () => ({
  File: function File(png) {
    return { bytes: async () => png, delete() {} };
  },
}));

/** Every image is a 12-megapixel photo, but for the one named `damaged`. */
beforeEach(() => {
  ImageManipulator.manipulate.mockReset().mockImplementation((uri) => {
    let size = { width: 4000, height: 3000 };
    const saveAsync = async () => ({
      ...size,
      uri: Skia.Surface.Make(size.width, size.height).makeImageSnapshot().encodeToBytes(),
    });
    return {
      resize: (next) => (size = next),
      renderAsync: async () =>
        uri === 'damaged' ? Promise.reject(new Error('Unreadable')) : { ...size, saveAsync, release() {} },
      release() {},
    };
  });
});

test('a photo is decoded at the size that is needed, and a smaller one is made from that', async () => {
  await loadingImage('photo', 300);
  await loadingImage('photo', 100);
  expect([cachedImage('photo', 300).width(), cachedImage('photo', 100).width()]).toEqual([512, 128]);
  expect(ImageManipulator.manipulate).toHaveBeenCalledTimes(1);
});

test('twenty photos stay under the byte cap', async () => {
  const ids = Array.from({ length: 20 }, (_, at) => `photo ${at}`);
  for (const id of ids) await loadingImage(id, 200);
  expect(ids.filter((id) => cachedImage(id, 200))).toEqual(ids.slice(-5));
});

test('an image that cannot be read is not waited for again', async () => {
  await loadingImage('damaged', 100);
  expect([loadingImage('damaged', 100), cachedImage('damaged', 100)]).toEqual([undefined, undefined]);
});
