import { join } from 'node:path';
import { z } from 'zod';

import { chain, mapPoint, rotation, scaling } from '@/engine/geometry/matrix';
import type { Trace } from '@/engine/geometry/trace';
import { CLOSED_LABELS, LABELS } from '@/engine/shapes/recognize/match';

import { classify, readRows, runOnPath, traceSchema } from './strokeFiles';

const USAGE = `Usage: npm run -s report-shapes -- FOLDER

FOLDER holds shapes/timed.jsonl, shapes/untimed.jsonl and ink/handwriting.jsonl.
Prints the recogniser's confusion tables, and fails if it misses a target on timed.jsonl.`;

const strokeSchema = z.object({ label: z.string(), points: traceSchema });

interface Stroke {
  readonly label: string;
  readonly points: Trace;
}

const ANSWERS = [...LABELS, 'none'];
const SHAPES = ['circle', 'triangle', 'rectangle', 'star', 'arrow'];
const NOT_SHAPES = ['none', 'polyline'];
const FALSE_ANSWERS: string[] = [...CLOSED_LABELS, 'arrow'];
const TARGET = { right: 0.99, falselyClosed: 0.01 };
const GOLDEN_ANGLE = 137.5;

const turned = (points: Trace, degrees: number, scale: number): Trace =>
  points.map((point) => mapPoint(chain(rotation(degrees), scaling(scale, scale)), point));

const COPIES: Record<string, (points: Trace, index: number) => Trace> = {
  'As drawn': (points) => points,
  Rotated: (points, index) => turned(points, index * GOLDEN_ANGLE, 1),
  Reversed: (points) => [...points].reverse(),
  'Half size': (points) => turned(points, 0, 0.5),
  'Three times the size': (points) => turned(points, 0, 3),
  'Rotated, reversed and doubled': (points, index) =>
    turned([...points].reverse(), index * GOLDEN_ANGLE + 45, 2),
};

async function readAll<Row extends object>(file: string, schema: z.ZodType<Row>): Promise<Row[]> {
  const rows: Row[] = [];
  for await (const row of readRows(file, schema)) {
    if (row instanceof Error) throw row;
    rows.push(row);
  }
  return rows;
}

function printTable(title: string, [head, ...rows]: (string | number)[][]): void {
  const lines = [head, head.map(() => '---'), ...rows].map((cells) => `| ${cells.join(' | ')} |`);
  console.log(`${title}\n\n${lines.join('\n')}\n`);
}

function printConfusion(title: string, strokes: readonly Stroke[]): void {
  const answers = strokes.map(({ points }) => classify(points));
  const rows = [...new Set(strokes.map(({ label }) => label))].sort().map((label) => {
    const given = answers.filter((_, at) => strokes[at].label === label);
    return [label, ...ANSWERS.map((answer) => given.filter((each) => each === answer).length || '')];
  });
  printTable(title, [['Drawn', ...ANSWERS], ...rows]);
}

function scoreRow(name: string, strokes: readonly Stroke[]): string[] {
  const start = process.cpuUsage();
  const results = strokes.map(({ label, points }) => ({ label, answer: classify(points) }));
  const milliseconds = process.cpuUsage(start).user / 1000 / strokes.length;
  const shapes = results.filter(({ label }) => SHAPES.includes(label));
  const others = results.filter(({ label }) => NOT_SHAPES.includes(label));
  const right = shapes.filter(
    ({ label, answer }) => answer === label || (label === 'circle' && answer === 'ellipse'),
  ).length;
  const closed = others.filter(({ answer }) => FALSE_ANSWERS.includes(answer)).length;
  if (right < TARGET.right * shapes.length || closed > TARGET.falselyClosed * others.length)
    process.exitCode = 1;
  const share = (count: number, all: number): string =>
    `${((100 * count) / all).toFixed(1)}% (${count} of ${all})`;
  return [name, share(right, shapes.length), share(closed, others.length), milliseconds.toFixed(2)];
}

runOnPath(USAGE, async (folder) => {
  const timed = await readAll(join(folder, 'shapes/timed.jsonl'), strokeSchema);
  printConfusion('timed.jsonl', timed);
  printTable('Copies of timed.jsonl', [
    ['Copy', 'Shapes right', 'Others made closed or an arrow', 'CPU ms a stroke'],
    ...Object.entries(COPIES).map(([name, copy]) =>
      scoreRow(
        name,
        timed.map(({ label, points }, at) => ({ label, points: copy(points, at) })),
      ),
    ),
  ]);
  printConfusion('untimed.jsonl', await readAll(join(folder, 'shapes/untimed.jsonl'), strokeSchema));
  const pages = await readAll(
    join(folder, 'ink/handwriting.jsonl'),
    z.object({ strokes: z.array(traceSchema) }),
  );
  printConfusion(
    'handwriting.jsonl, with every stroke held',
    pages.flatMap(({ strokes }) => strokes.map((points) => ({ label: 'handwriting', points }))),
  );
});
