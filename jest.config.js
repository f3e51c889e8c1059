const preset = require('@react-native/jest-preset');

// Packages that publish untranspiled code, as prefixes of their names.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@notifee/react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'gifted-charts-core',
  'lucide-react-native',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.{ts,tsx}'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: [
    '<rootDir>/src/test-utils/jestSetup.ts',
    '<rootDir>/src/test-utils/failOnConsole.ts',
  ],
  transform: { ...preset.transform, '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  ],
  fakeTimers: { enableGlobally: true },
  // With a cold cache, the first render of a file also transforms React Native.
  testTimeout: 60_000,
};
