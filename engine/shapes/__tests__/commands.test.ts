import { spawnSync } from 'node:child_process';

import { SHARED_DATA } from '@/testing/sharedData';
import { around, boxCorners } from '@/testing/sketching';

const run = (script, path, input) =>
  spawnSync('npm', ['run', '-s', script, '--', path], { input, encoding: 'utf8' });
const row = (corners) => JSON.stringify({ points: corners.map(([x, y]) => [x, y, null]) });

test('classify-shapes reads files as other tools save them, and names a bad line', () => {
  const lines = [
    `\uFEFF${row(around(36, 10))}`,
    '',
    '{"points": [[1, "a"]]}',
    '{',
    row([]),
    row(boxCorners(0, 0, 90, 50)),
  ];
  const { stdout, stderr, status } = run('classify-shapes', '-', lines.join('\r\n'));
  expect(stdout).toBe('circle\nnone\nnone\nnone\nrectangle\n');
  expect(stderr).toMatch(/line 3: points\[0\]\[1\].*\n.*line 4: not valid JSON/);
  expect(status).toBe(1);
});

(SHARED_DATA ? test : test.skip)(
  'the recogniser meets its targets on real strokes and on copies of them',
  () => {
    expect(run('report-shapes', SHARED_DATA)).toMatchObject({
      status: 0,
      stdout: expect.stringContaining('| As drawn | 99.'),
    });
  },
  180_000,
);
