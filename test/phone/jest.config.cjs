const path = require('node:path');

const rootDir = path.resolve(__dirname, '../..');

/** Packages that publish JSX, Flow or ES modules. */
const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@sentry',
  'standard-navigation',
  '@shopify/flash-list',
  'gifted-charts-core',
  'nativewind',
  'lucide-react-native',
  '@reduxjs',
  'immer',
  'react-redux',
  'react-error-boundary',
];

module.exports = {
  rootDir,
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/mobile/src', '<rootDir>/test'],
  testMatch: ['<rootDir>/mobile/src/**/*.test.{ts,tsx}'],
  resolver: '<rootDir>/test/phone/resolver.cjs',
  transform: {
    '\\.(m?js|tsx?)$': ['babel-jest', { configFile: path.join(rootDir, 'mobile/babel.config.js') }],
  },
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
  globalSetup: '<rootDir>/test/phone/buildNativeCss.cjs',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/setUpJest.ts'],
  testTimeout: 180_000,
  maxWorkers: 2,
};
