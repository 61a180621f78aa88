// Builds the web app into dist/web, unless that is already built from these sources.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { brotliCompress, constants } from 'node:zlib';

import { generateSW } from 'workbox-build';

process.chdir(fileURLToPath(new URL('..', import.meta.url)));

const OUTPUT = 'dist/web';
const STAMP = 'dist/web.stamp';
const SOURCE_FOLDERS = [
  'app',
  'assets',
  'canvas',
  'components',
  'constants',
  'engine',
  'hooks',
  'locales',
  'modules',
  'services',
];
const SOURCE_FILES = [
  'app.json',
  'index.ts',
  'babel.config.js',
  'metro.config.js',
  'package-lock.json',
  'scripts/build-web.mjs',
];
/** Larger fonts are fallbacks for a few scripts, and the app has them cached once the rest is. */
const PRECACHED_FONT_BYTES = 1024 * 1024;

const filesIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .map((name) => join(folder, name))
    .filter((path) => statSync(path).isFile())
    .sort();

function fingerprint() {
  const hash = createHash('sha256');
  for (const path of [...SOURCE_FILES.filter(existsSync), ...SOURCE_FOLDERS.flatMap(filesIn)]) {
    if (!path.includes('__tests__')) hash.update(path).update(readFileSync(path));
  }
  return hash.digest('hex');
}

function exportApp() {
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', OUTPUT], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

const writeOfflineCache = () =>
  generateSW({
    swDest: `${OUTPUT}/sw.js`,
    globDirectory: OUTPUT,
    globPatterns: ['**/*.{html,js,wasm,ttf,png,ico}'],
    // Metro keeps packages' assets under a folder named node_modules, which is left out by default.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
    manifestTransforms: [
      (entries) => ({
        manifest: entries.filter(({ url, size }) => !url.endsWith('.ttf') || size <= PRECACHED_FONT_BYTES),
      }),
    ],
    dontCacheBustURLsMatching: /[0-9a-f]{32}\./,
    runtimeCaching: [{ urlPattern: /\.ttf$/, handler: 'CacheFirst' }],
    navigateFallback: 'index.html',
    navigateFallbackDenylist: [/\.(json|txt)$/, /^\/health/],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });

/** PDFium's licence and the fonts' must go with every copy of them. */
function copyLicences() {
  const pdfium = 'node_modules/@embedpdf/pdfium/LICENSE.pdfium';
  writeFileSync(`${OUTPUT}/LICENSE.pdfium.txt`, readFileSync(pdfium));
  const fonts = 'node_modules/@expo-google-fonts';
  const notices = readdirSync(fonts).map(
    (family) => `# ${family}\n\n${readFileSync(`${fonts}/${family}/LICENSE_FONT`, 'utf8')}`,
  );
  writeFileSync(`${OUTPUT}/LICENSE.fonts.txt`, notices.join('\n\n'));
}

async function compress(path) {
  const params = { [constants.BROTLI_PARAM_QUALITY]: 4 };
  await writeFile(`${path}.br`, await promisify(brotliCompress)(await readFile(path), { params }));
}

const sources = fingerprint();
if (!existsSync(`${OUTPUT}/sw.js`) || !existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== sources) {
  console.error('Building the web app. The first build takes a few minutes.');
  exportApp();
  copyLicences();
  await writeOfflineCache();
  await Promise.all(
    filesIn(OUTPUT)
      .filter((path) => /\.(js|wasm|ttf)$/.test(path))
      .map(compress),
  );
  writeFileSync(STAMP, sources);
}
