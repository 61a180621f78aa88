import { z } from 'zod';

import { classify, readRows, runOnPath, traceSchema } from './strokeFiles';

const USAGE = `Usage: npm run -s classify-shapes -- FILE

FILE (or - for standard input) holds a stroke a line: {"points": [[x, y, t_ms], ...]}
Prints what draw-and-hold makes of each stroke.`;

runOnPath(USAGE, async (file) => {
  for await (const row of readRows(file, z.object({ points: traceSchema }))) {
    if (row instanceof Error) {
      console.error(row.message);
      process.exitCode = 1;
    }
    // A bad line is answered too, so that the answers stay in step with the strokes.
    console.log(row instanceof Error ? 'none' : classify(row.points));
  }
});
