import { copyStraight } from '../straightAlpha';

const pixelsOf = (bytes) => new Int32Array(Uint8Array.from(bytes.flat()).buffer);

test('copies only the area, and keeps clear and opaque pixels as they are', () => {
  const other = [9, 9, 9, 255];
  const source = pixelsOf([other, [0, 0, 0, 0], [1, 2, 3, 255], other, [64, 32, 0, 128], [1, 0, 1, 1]]);
  const target = new Int32Array(4).fill(7);
  copyStraight(source, 3, { minX: 1, minY: 0, maxX: 3, maxY: 2 }, target);
  expect([...new Uint8Array(target.buffer)]).toEqual([0, 0, 0, 0, 1, 2, 3, 255, 128, 64, 0, 128, 255, 0, 255, 1]);
});

test('premultiplying the result again gives every pixel back', () => {
  const bytes = [];
  for (let alpha = 0; alpha < 256; alpha++)
    for (let value = 0; value <= alpha; value++) bytes.push([value, alpha - value, value >> 1, alpha]);
  const target = new Int32Array(bytes.length);
  copyStraight(pixelsOf(bytes), bytes.length, { minX: 0, minY: 0, maxX: bytes.length, maxY: 1 }, target);
  const again = new Uint8Array(target.buffer).map((value, at, all) =>
    at % 4 === 3 ? value : Math.round((value * all[at | 3]) / 255),
  );
  expect(Buffer.compare(again, Uint8Array.from(bytes.flat()))).toBe(0);
});
