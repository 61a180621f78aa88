import fc from 'fast-check';

import { aStroke } from '@/testing/documents';

import { objectFromJson, objectToJson } from '../../objects/json';
import { DASHES, PEN_STYLES, TIPS } from '../inkStyle';
import { packStroke, unpackStroke } from '../packedStroke';
import { STRIDE } from '../points';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const strokes = fc
  .record({
    points: fc.array(
      fc.tuple(between(-20_000, 20_000), between(0, 900), between(0, 1), fc.nat(60_000), fc.nat(90)),
      { minLength: 1 },
    ),
    color: fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`),
    width: between(0.5, 20),
    style: fc.constantFrom(...PEN_STYLES),
    dash: fc.constantFrom(...DASHES),
    tip: fc.constantFrom(...TIPS),
    isHighlighter: fc.boolean(),
    opacity: between(0, 1),
    nibAngle: between(0, 180),
    flex: between(0, 1),
    dashOffset: between(0, 500),
  })
  .map((payload) => aStroke('page', [], payload));

test('packing and the file form both lose nothing', () => {
  fc.assert(
    fc.property(strokes, (stroke) => {
      expect({ ...stroke, ...unpackStroke(packStroke(stroke)) }).toEqual(stroke);
      expect(objectFromJson(JSON.parse(JSON.stringify(objectToJson(stroke))))).toEqual(stroke);
    }),
  );
});

test('mutated bytes give finite points, no more of them than bytes, or a clear refusal', () => {
  fc.assert(
    fc.property(strokes, fc.array(fc.tuple(fc.nat(), fc.nat(255))), fc.nat(8), (stroke, changes, cut) => {
      const bytes = packStroke(stroke).slice(0, -cut || undefined);
      for (const [at, value] of changes) bytes[at % bytes.length] = value;
      let outcome;
      try {
        const { points } = unpackStroke(bytes).payload;
        outcome = points.length <= bytes.length * STRIDE && points.every(Number.isFinite);
      } catch (error) {
        outcome = error.message === 'A stored stroke is damaged';
      }
      expect(outcome).toBe(true);
    }),
    { numRuns: 500 },
  );
});
