const resolveForPhone = require('@react-native/jest-preset/jest/resolver');

// The worklets runtime is native code, so tests take that library's JavaScript files.
module.exports = (request, options) => {
  const isWorklets = `${options.basedir} ${request}`.includes('react-native-worklets');
  const extensions = options.extensions?.filter((extension) => !(isWorklets && extension.includes('native')));
  return resolveForPhone(request, { ...options, extensions });
};
