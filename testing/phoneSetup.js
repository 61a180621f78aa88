/* global jest */
require('./seed');
require('react-native-gesture-handler/jestSetup');
require('@shopify/react-native-skia/jestSetup');

jest.mock('expo-sqlite', () => require('./sqlite'));
// Seeing Node's Buffer, this library would take Expo's UTF-8-only decoder for a native one.
jest.mock('@exodus/bytes/encoding-lite.js', () => require('node:util'));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-pdf', () => 'PdfView');
// Metro gives a bundled file as a number.
jest.mock('@embedpdf/pdfium/pdfium.wasm', () => 1);
require('./mediaMocks');
require('./widgetMocks');
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
