const resolveForPhone = require('@react-native/jest-preset/jest/resolver');

// Metro takes these from their source. In their CommonJS builds, worklets capture the whole of React Native.
const SOURCES = {
  '@gorhom/bottom-sheet': '@gorhom/bottom-sheet/src/index.ts',
  'reanimated-color-picker': 'reanimated-color-picker/lib/src/index.ts',
};

// The worklets runtime is native code, so tests take that library's JavaScript files.
module.exports = (request, options) => {
  const isWorklets = `${options.basedir} ${request}`.includes('react-native-worklets');
  const extensions = options.extensions?.filter((extension) => !(isWorklets && extension.includes('native')));
  return resolveForPhone(SOURCES[request] ?? request, { ...options, extensions });
};
