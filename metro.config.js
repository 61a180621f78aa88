const { dirname, join } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');

// A module runs when it is first used, so start-up does not pay for every feature.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// expo-sqlite's worker on the web gets our subclass of its file pool.
const STAND_INS = new Map([
  ['./wa-sqlite/AccessHandlePoolVFS', join(__dirname, 'services/storage/browserFilePool.ts')],
  [
    'expo-sqlite-file-pool',
    join(dirname(require.resolve('expo-sqlite/package.json')), 'web/wa-sqlite/AccessHandlePoolVFS.js'),
  ],
]);
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, STAND_INS.get(name) ?? name, platform);

// Expo writes a 'use dom' file's absolute path into its output, but every checkout on a machine shares one
// cache, keyed by relative path. A hit would send the build to another checkout's copy of the file.
const isTiedToCheckout = (cached) => cached?.output?.some(({ data }) => data.expoDomComponentReference);
config.cacheStores = config.cacheStores.map((store) => ({
  async get(key) {
    const cached = await store.get(key);
    return isTiedToCheckout(cached) ? null : cached;
  },
  set: (key, value) => store.set(key, value),
  clear: () => store.clear(),
}));

module.exports = config;
