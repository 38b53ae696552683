const path = require('node:path');

// The app imports the PDF reader's page, which is built and never committed.
require('tsx/cjs/api')
  .require('../../mobile/scripts/buildReader.mts', path.join(__dirname, 'jest.config.cjs'))
  .buildReader();

const root = path.join(__dirname, '../..');

// Packages that ship Flow, JSX or ES modules.
const untranspiled = [
  '@?react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@reduxjs',
  'react-redux',
  'immer',
  'd3-dsv',
];

module.exports = {
  preset: '@react-native/jest-preset',
  rootDir: root,
  roots: ['<rootDir>/test/app'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setUp.ts'],
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src' },
  transform: { '\\.m?[jt]sx?$': ['babel-jest', { configFile: path.join(root, 'mobile/babel.config.js') }] },
  transformIgnorePatterns: [`node_modules/(?!(${untranspiled.join('|')})/)`],
  fakeTimers: { enableGlobally: true },
  // It ends a hang, and never measures speed: the first test also pays for compiling React Native.
  testTimeout: 240_000,
};
