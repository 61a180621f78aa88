import { getCalendars } from 'expo-localization';

import { mediaDevice } from '../recording/mediaDevice';
import { regionWeekStart } from '../regionWeekStart';

const mockSizes = new Map([['file:///assets/hash', 12]]);
const mockCopy = jest.fn();

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), Weekday: { SUNDAY: 1, MONDAY: 2 } }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function (...parts) {
    const uri = parts.join('/');
    const copy = async (target) => mockCopy(mockSizes.set(target.uri, mockSizes.get(uri)));
    return { uri, size: mockSizes.get(uri) ?? 0, copy };
  },
}));
jest.mock('../storage/assets', () => ({
  assetUri: async () => 'file:///assets/hash',
  readAssetChunks: () => [Uint8Array.from('RIFF\0\0\0\0WAVE', (letter) => letter.charCodeAt(0))],
}));

test.each([
  [1, 0],
  [7, 6],
  [null, 1],
])("the system's first weekday %s is day %s counted from Sunday", (firstWeekday, expected) => {
  getCalendars.mockReturnValue([{ firstWeekday }]);
  expect(regionWeekStart()).toBe(expected);
});

test('a clip is played from one copy that has the extension of its content', async () => {
  expect(await mediaDevice.playableUri('a')).toBe('file:///cache/clip-a.wav');
  await mediaDevice.playableUri('a');
  expect(mockCopy).toHaveBeenCalledTimes(1);
});
