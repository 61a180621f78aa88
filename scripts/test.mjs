// Installs and builds what is missing, then runs every test.
import './ensure-installed.mjs';
import './ensure-browser.mjs';

import { spawnSync } from 'node:child_process';

const STEPS = ['test:unit', 'test:server', 'test:browser'];

const failed = STEPS.filter(
  (step) => spawnSync(`npm run -s ${step}`, { shell: true, stdio: 'inherit' }).status !== 0,
);
if (failed.length) {
  console.error(`Failed: ${failed.join(', ')}`);
  process.exitCode = 1;
}
