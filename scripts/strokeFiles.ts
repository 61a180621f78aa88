import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { z } from 'zod';

import type { Trace } from '@/engine/geometry/trace';
import type { Label } from '@/engine/shapes/recognize/match';
import { recognize } from '@/engine/shapes/recognize/recognize';

const coordinate = z.number().min(-1e9).max(1e9);

/** `[x, y]` and whatever follows, such as a time that may be null. The recogniser needs only the positions. */
export const traceSchema = z.array(
  z.tuple([coordinate, coordinate], z.unknown()).transform(([x, y]) => ({ x, y })),
);

export const classify = (stroke: Trace): Label | 'none' => recognize(stroke)?.label ?? 'none';

function parseLine<Row>(line: string, schema: z.ZodType<Row>): Row | string {
  let json: unknown;
  try {
    json = JSON.parse(line);
  } catch {
    return 'not valid JSON';
  }
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  return path.length ? `${z.core.toDotPath(path)}: ${message}` : message;
}

/** The rows of a JSON Lines file, or of standard input for `-`. A bad line gives an error that names it. */
export async function* readRows<Row extends object>(
  file: string,
  schema: z.ZodType<Row>,
): AsyncGenerator<Row | Error> {
  let number = 0;
  const input = file === '-' ? process.stdin : createReadStream(file);
  for await (const raw of createInterface({ input, crlfDelay: Infinity })) {
    number++;
    // Trimming takes a byte order mark too.
    const line = raw.trim();
    if (!line) continue;
    const row = parseLine(line, schema);
    yield typeof row === 'string' ? new Error(`${file}: line ${number}: ${row}`) : row;
  }
}

/** Runs a command that takes one path, which is relative to where npm was called. */
export function runOnPath(usage: string, command: (path: string) => Promise<void>): void {
  const [path, ...extra] = process.argv.slice(2);
  const asksForHelp = path === '--help' || path === '-h';
  if (asksForHelp) return console.log(usage);
  if (!path || extra.length) {
    console.error(usage);
    process.exitCode = 2;
    return;
  }
  process.chdir(process.env.INIT_CWD ?? '.');
  // A reader such as `head` may leave early.
  process.stdout.on('error', () => process.exit());
  command(path).catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
