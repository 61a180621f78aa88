import fc from 'fast-check';

import { anAdtsFrame } from '@/testing/adts';

import { adtsToM4a } from '../m4a';

async function convert(bytes, chunkBytes = 100) {
  const m4a = await adtsToM4a(function* () {
    for (let at = 0; at < bytes.length; at += chunkBytes)
      yield Uint8Array.from(bytes.slice(at, at + chunkBytes));
  });
  if (!m4a) return undefined;
  const chunks = [];
  for await (const chunk of m4a.chunks) chunks.push(chunk);
  return { ...m4a, file: Buffer.concat(chunks) };
}

/** Finds the frames as a player does, through the file's index. */
function framesIn(file) {
  const table = (type) => {
    const at = file.lastIndexOf(type);
    const count = (file.readUInt32BE(at - 4) - 16) / 4;
    return Array.from({ length: count }, (_, word) => file.readUInt32BE(at + 12 + word * 4));
  };
  const [sizes, runs] = [table('stsz').slice(1), table('stsc')];
  return table('stco').flatMap((at, group) => {
    const count = runs[runs.findLastIndex((first, word) => word % 3 === 0 && first <= group + 1) + 1];
    return sizes.splice(0, count).map((size) => [...file.subarray(at, (at += size))]);
  });
}

test('wherever a recording is cut short, every whole frame before the cut is kept', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(fc.nat(255), { minLength: 1 }), { minLength: 2, maxLength: 200, size: 'max' }),
      fc.integer({ min: 1, max: 300 }),
      fc.nat(),
      async (frames, chunkBytes, cut) => {
        const [whole, last] = [frames.slice(0, -1), anAdtsFrame(frames.at(-1))];
        const bytes = [...whole.flatMap(anAdtsFrame), ...last.slice(0, cut % last.length)];
        const { file, durationMs } = await convert(bytes, chunkBytes);
        expect(framesIn(file)).toEqual(whole);
        expect(durationMs).toBeCloseTo((whole.length * 1024) / 44.1);
      },
    ),
    { numRuns: 50 },
  ));

test('what follows damage is kept, and the decoder is told the format', async () => {
  const { file } = await convert([
    ...anAdtsFrame([1]),
    0,
    0xff,
    0,
    ...anAdtsFrame([2, 3]),
    ...Array(500).fill(0),
  ]);
  expect(framesIn(file)).toEqual([[1], [2, 3]]);
  expect(file.includes(Buffer.of(5, 2, 0x12, 0x10))).toBe(true);
});

test.each([
  [[]],
  [anAdtsFrame([1, 2]).slice(0, -1)],
  [[...Buffer.from('\0\0\0\0ftyp'), ...anAdtsFrame([1])]],
])('a stream that does not begin with a whole frame gives nothing (%#)', async (bytes) =>
  expect(await convert(bytes)).toBeUndefined(),
);
