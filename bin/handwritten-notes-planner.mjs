#!/usr/bin/env node
import { fileURLToPath } from 'node:url';

const USAGE = `Usage: handwritten-notes-planner

Serves the web app and its API. Settings come from the environment:
  PORT          8080
  HOST          127.0.0.1
  DATA_DIR      ./data
  DATABASE_URL  a PostgreSQL address; SQLite in DATA_DIR without one
docs/hosting.md lists the rest.`;

const [argument] = process.argv.slice(2);
if (argument === undefined) {
  const { serve } = await import(new URL('../dist/server/serve.mjs', import.meta.url).href);
  await serve(fileURLToPath(new URL('..', import.meta.url)));
} else if (argument === '--help' || argument === '-h') {
  console.log(USAGE);
} else {
  console.error(`Unknown argument: ${argument}\n\n${USAGE}`);
  process.exitCode = 2;
}
