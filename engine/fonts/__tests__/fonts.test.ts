import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { SHARED_DATA } from '@/testing/sharedData';

import { standaloneFace } from '../collection';
import { chooseFace, freeFamilyName } from '../families';
import { describeFont } from '../parseFont';

// fontkit finds its data through import.meta, which only Node's own loader gives it.
jest.mock('fontkit', () => process.getBuiltinModule('module').createRequire(`${process.cwd()}/`)('fontkit'));

const lora = readFileSync(require.resolve('@expo-google-fonts/lora/700Bold_Italic/Lora_700Bold_Italic.ttf'));
const face = (weight, italic, family = 'Lora') => ({
  family,
  weight,
  italic,
  styleName: `${weight} ${italic}`,
});

test('family, weight and slant are read from the font', () => {
  expect(describeFont(lora)).toMatchObject([{ family: 'Lora', weight: 700, italic: true }]);
});

test.each([
  ['notAFont', Buffer.from('\x89PNG\r\n', 'latin1')],
  ['notAFont', Buffer.alloc(0)],
  ['webFont', Buffer.from('wOF2 and more')],
  ['damaged', lora.subarray(0, lora.length - 5000)],
  ['damaged', lora.subarray(0, 30)],
])('a bad file is refused as %s', (problem, bytes) => {
  expect(() => describeFont(bytes)).toThrow(problem);
});

test('bold and italic are synthesised only where the face is missing', () => {
  const [regular, bold, italic] = [face(400, false), face(700, false), face(400, true)];
  const family = [face(300, false), regular, bold, italic];
  expect(chooseFace(family, true, false)).toEqual({ face: bold, fakeBold: false, fakeItalic: false });
  expect(chooseFace(family, true, true)).toEqual({ face: italic, fakeBold: true, fakeItalic: false });
  expect(chooseFace([regular], false, true)).toEqual({ face: regular, fakeBold: false, fakeItalic: true });
});

test('a new face joins its family, unless another font has its place there', () => {
  expect(freeFamilyName('Lora', [face(700, false)], [face(400, false)])).toBe('Lora');
  expect(freeFamilyName('Lora', [face(400, false)], [face(400, false), face(400, false, 'Lora (2)')])).toBe(
    'Lora (3)',
  );
});

(SHARED_DATA ? test : test.skip)('each face of a collection stands alone as the same face', () => {
  const bytes = readFileSync(join(SHARED_DATA, 'fonts/NotoSans.ttc'));
  const faces = describeFont(bytes);
  expect(faces).toHaveLength(4);
  for (const details of faces) {
    expect(describeFont(standaloneFace(bytes, details.faceIndex))).toEqual([{ ...details, faceIndex: 0 }]);
  }
});
