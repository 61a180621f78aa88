import { scaling } from '@/engine/geometry/matrix';
import { transformObject } from '@/engine/objects/operations';
import { anObject } from '@/testing/documents';

import { cropPixels, editedFrame, NO_EDIT, toneMatrix, withEdges } from '../imageEdit';
import { edgeColors } from '../keyColors';

test('what a crop keeps of a turned picture stays where it was', () => {
  const edit = { ...NO_EDIT, crop: withEdges(NO_EDIT.crop, { maxX: 0.5 }) };
  const { x, y, w, h } = editedFrame({ x: 0, y: 0, w: 200, h: 100, rotation: 90 }, edit);
  expect([x, y, w, h].map(Math.round)).toEqual([50, -50, 100, 100]);
});

test('a crop is never empty, even of one pixel', () => {
  expect(cropPixels(withEdges(NO_EDIT.crop, { minX: 7, maxY: -1 }), { width: 1, height: 1 })).toEqual(
    NO_EDIT.crop,
  );
});

test('with no saturation, every channel gets the same mix', () => {
  const matrix = toneMatrix({ brightness: 0, contrast: 0, saturation: -1 });
  expect(matrix.slice(5, 15)).toEqual([...matrix.slice(0, 5), ...matrix.slice(0, 5)]);
});

test('a subject that touches the edge a little is not taken for background', () => {
  const data = new Uint8Array(10 * 10 * 4).fill(255);
  data.set([255, 0, 0, 255, 255, 0, 0, 255], 16);
  expect(edgeColors({ width: 10, height: 10, data }, NO_EDIT.crop)).toEqual([[1, 1, 1]]);
});

test('a flip mirrors a picture, and a second one takes that back', () => {
  const once = transformObject(anObject('page', 'image', { assetId: 'a' }), scaling(-1, 1));
  expect([once.payload.mirrored, transformObject(once, scaling(-1, 1)).payload.mirrored]).toEqual([
    true,
    false,
  ]);
});
