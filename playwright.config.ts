import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './scripts/chromium.mjs';

const port = process.env.E2E_PORT ?? '8099';

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: Number(process.env.E2E_WORKERS ?? 2),
  fullyParallel: true,
  retries: process.env.CI ? 1 : 0,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 820, height: 1180 },
    hasTouch: true,
    actionTimeout: 30_000,
    // Only the offline test wants the cache, and filling it slows every other one.
    serviceWorkers: 'block',
    launchOptions: chromiumOptions(['--use-fake-device-for-media-stream']),
  },
  webServer: {
    command: 'node --import tsx server/main.ts',
    url: `http://127.0.0.1:${port}`,
    timeout: 120_000,
    env: { PORT: port, SIGN_INS_PER_MINUTE: '1000', DATA_DIR: `test-results/server-${process.pid}` },
  },
});
