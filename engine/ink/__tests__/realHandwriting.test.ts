import { aDocument, aToolHost } from '@/testing/documents';
import { along, samplesOf, write } from '@/testing/ink';
import { handwriting, SHARED_DATA } from '@/testing/sharedData';

import { distance, distanceToSegment } from '../../geometry/point';
import { CenterLine } from '../CenterLine';
import { X, Y } from '../points';

const testWithData = SHARED_DATA ? test : test.skip;

testWithData.each([0.6, 1.35, 2])(
  'at zoom %s the centre line stays within 0.5 pt of 99%% of timed samples',
  async (zoom) => {
    const { document, page } = await aDocument();
    let [near, all] = [0, 0];
    for (const rows of handwriting().flatMap(({ strokes }) =>
      strokes.filter(([first]) => first[3] !== null),
    )) {
      const samples = samplesOf(rows);
      const stroke = write(aToolHost(document, zoom), page, samples);
      document.edit({ delete: [stroke] });
      const line = new CenterLine(stroke.payload.points);
      const at = (index) => ({ x: stroke.x + line.valueAt(index, X), y: stroke.y + line.valueAt(index, Y) });
      const curve = along(line.count * 4, (t) => at(t * (line.count - 1)));
      for (const sample of samples.filter((other) => distance(other, samples[0]) > 2)) {
        all++;
        near += Number(
          curve.slice(1).some((to, index) => distanceToSegment(sample, curve[index], to) <= 0.5),
        );
      }
    }
    expect(near / all).toBeGreaterThanOrEqual(0.99);
  },
);

testWithData('scribble to erase fires on at most 1 in 2,000 strokes of ordinary handwriting', async () => {
  let [fired, all] = [0, 0];
  for (const { strokes } of handwriting()) {
    const { document, page } = await aDocument();
    document.changes.subscribe(({ objects }) => (fired += Number(!objects[0].after)));
    for (const rows of strokes)
      write(aToolHost(document, 1.5), page, samplesOf(rows), {}, { scribbleErases: true });
    all += strokes.length;
  }
  expect(fired).toBeLessThanOrEqual(all / 2000);
});
