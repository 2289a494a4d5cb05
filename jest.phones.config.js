const { globalSetup, testTimeout, ...shared } = require('./jest.config');

// Each platform resolves its own files, so each needs a project of its own.
module.exports = {
  globalSetup,
  testTimeout: 3 * testTimeout,
  projects: ['ios', 'android'].map(platform => ({
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transformIgnorePatterns: shared.transformIgnorePatterns.map(pattern =>
      pattern.replace('(?!(', '(?!(@shopify|@gorhom|'),
    ),
    testMatch: ['<rootDir>/__tests__/phones/boot.ts'],
  })),
};
