// Bundles the server's own code into dist/server. An installed package has only its `dependencies`, so any other
// library goes into the bundle.
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

const { dependencies } = createRequire(import.meta.url)('../package.json');

await build({
  absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
  entryPoints: ['server/serve.ts'],
  outfile: 'dist/server/serve.mjs',
  bundle: true,
  external: Object.keys(dependencies),
  platform: 'node',
  format: 'esm',
  target: 'node20',
});
