import { assetFiles } from '../../files/assetFiles';
import { storeAsset } from '../assets';

jest.mock('../../files/assetFiles', () => ({ assetFiles: { write: jest.fn(async () => {}) } }));

const store = (...bytes) => storeAsset(() => [Uint8Array.from(bytes)], { kind: 'image', mime: 'image/png' });

test('bytes that two callers add at once are written once', async () => {
  const [first, second] = await Promise.all([store(1, 2), store(1, 2)]);
  expect(second).toEqual(first);
  expect(assetFiles.write).toHaveBeenCalledTimes(1);
});

test('bytes that could not be written can be added again', async () => {
  assetFiles.write.mockRejectedValueOnce(new Error('No space left'));
  await expect(store(3)).rejects.toThrow('No space left');
  expect(await store(3)).toMatchObject({ bytes: 1 });
});
