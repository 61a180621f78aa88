// These ship as ES modules or untranspiled React Native source.
const TRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@shopify',
  '@gorhom',
  '@reduxjs',
  '@noble',
  '@exodus',
  'fontkit',
  'restructure',
  'unicode-',
  'dfa',
  'brotli',
  'react-redux',
  'reanimated-color-picker',
  'immer',
  'rbush',
  'quickselect',
  'fractional-indexing',
  'uuid',
  'p-limit',
  'yocto-queue',
];

// The PDF host runs in a Worker or a web view, never on React Native, so its tests run on plain Node.
const PDF_HOST = '<rootDir>/services/pdf/host';

const shared = {
  // Reaching a global through Jest's sandbox is slow, and geometry reaches for this one constantly.
  sandboxInjectedGlobals: ['Math'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/bench'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED.join('|')})`],
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testEnvironment: '<rootDir>/testing/phoneEnvironment.js',
  setupFiles: ['<rootDir>/testing/phoneSetup.js'],
  resolver: '<rootDir>/testing/phoneResolver.js',
  testPathIgnorePatterns: [PDF_HOST],
  testMatch: ['<rootDir>/{app,modules,canvas,components,hooks,services}/**/__tests__/*.test.{ts,tsx}'],
});

module.exports = {
  testTimeout: 300_000,
  // The whole app, once rendered, keeps timers of its own running.
  forceExit: true,
  projects: [
    {
      ...shared,
      displayName: 'engine',
      testEnvironment: 'node',
      setupFiles: ['<rootDir>/testing/seed.js'],
      testMatch: [
        '<rootDir>/{engine,constants,locales}/**/__tests__/*.test.ts',
        `${PDF_HOST}/__tests__/*.test.ts`,
      ],
    },
    phone('ios'),
    phone('android'),
  ],
};
