import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The folder of real ink, PDFs and fonts. Tests that need it are skipped without it. */
export const SHARED_DATA = process.env.SHARED_DATA;

/** Pages of `{ width, height, strokes: [[[x, y, pressure, ms]]] }`. */
export const handwriting = () =>
  readFileSync(join(SHARED_DATA, 'ink/handwriting.jsonl'), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
