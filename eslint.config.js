const { readdirSync } = require('node:fs');
const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// Imports point only down this list; folders on one line are peers.
const LAYERS = [
  ['app'],
  ['modules'],
  ['canvas'],
  ['components', 'hooks'],
  ['services'],
  ['engine'],
  ['constants', 'locales', 'assets'],
];
const OUTSIDE_THE_APP = ['server', 'bench', 'e2e', 'scripts'];
const TESTS = ['**/__tests__/**', 'testing/**', 'e2e/**'];
const features = readdirSync(`${__dirname}/modules`);

const forbid = (target, folders) => folders.map((folder) => ({ target: `./${target}`, from: `./${folder}` }));

const zones = [
  ...LAYERS.flatMap((layer, depth) =>
    layer.flatMap((folder) => forbid(folder, [...LAYERS.slice(0, depth).flat(), ...OUTSIDE_THE_APP])),
  ),
  ...forbid('server', LAYERS.slice(0, 5).flat()),
  ...features.map((feature) => ({
    target: ['./app', ...features.filter((other) => other !== feature).map((other) => `./modules/${other}`)],
    from: `./modules/${feature}`,
    except: ['./index.ts'],
    message: 'Use another feature through its index.ts.',
  })),
];

module.exports = defineConfig([
  {
    ignores: [
      'dist',
      '.expo',
      'ios',
      'android',
      'test-results',
      'bench/peers/node_modules',
      'bench/peers/dist',
    ],
  },
  expo,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['engine/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', 'expo', 'expo-*', '@shopify/*', 'node:*'] },
      ],
    },
  },
  {
    files: ['*.js', 'scripts/**', 'testing/**'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  // The peers' packages are installed only when the benchmark runs.
  { files: ['bench/peers/*'], rules: { 'import/no-unresolved': 'off' } },
]);
