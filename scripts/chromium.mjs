import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** The browser in `CHROMIUM_PATH` or on the PATH. With neither, Playwright uses its own download. */
export const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  NAMES.flatMap((name) => (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, name))).find(
    existsSync,
  );

/** @param {string[]} args */
export const chromiumOptions = (args = []) => ({
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic', ...args],
});
