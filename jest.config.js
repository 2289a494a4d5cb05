module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/__tests__/**/*.test.ts?(x)'],
  globalSetup: '<rootDir>/__tests__/support/scratchFolder.js',
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(dist|\\.cache)/'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@react-navigation|standard-navigation|@?expo|uuid|pbf|country-to-currency|@rapideditor|any-ascii))',
    '/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/',
  ],
  // Looking a global up is slow inside Jest's sandbox.
  sandboxInjectedGlobals: [
    'Array',
    'Math',
    'Number',
    'Object',
    'Promise',
    'Symbol',
  ],
  testTimeout: 120_000,
  // Jest would leave one of two cores idle.
  maxWorkers: '100%',
};
