const expoPreset = require('jest-expo/jest-preset');

// A zone with daylight saving, which the workers inherit.
process.env.TZ = 'America/New_York';

// Packages that publish JSX or only ES modules.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'react-error-boundary',
  '@gorhom/portal',
  'nanoid',
  'http-link-header',
  'htmlparser2',
  'entities',
  'domhandler',
  'domutils',
  'domelementtype',
  'dom-serializer',
];

module.exports = {
  // The first test of a file also transforms the app, which is slow with a cold cache.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'app',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver',
      roots: ['<rootDir>/test'],
      testPathIgnorePatterns: ['<rootDir>/test/e2e/'],
      transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
      transformIgnorePatterns: [
        `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
        ...expoPreset.transformIgnorePatterns.slice(1),
      ],
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/failOnConsoleOutput.ts'],
    },
    {
      displayName: 'browser',
      testEnvironment: 'node',
      roots: ['<rootDir>/test/e2e'],
    },
  ],
};
