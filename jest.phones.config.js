const { globalSetup, testTimeout, ...shared } = require('./jest.config');

// Each platform resolves its own files, so each needs a project of its own.
module.exports = {
  globalSetup,
  testTimeout: 3 * testTimeout,
  projects: ['ios', 'android'].map(platform => ({
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: {
      ...shared.transform,
      '^(?!.*node_modules).*/src/.*\\.tsx$': [
        'babel-jest',
        {
          caller: { name: 'metro', bundler: 'jest', platform },
          plugins: [require.resolve('./__tests__/phones/sheetSites')],
        },
      ],
    },
    transformIgnorePatterns: shared.transformIgnorePatterns.map(pattern =>
      pattern.replace('(?!(', '(?!(@shopify|@gorhom|@dr.pogodin|nitro-core|'),
    ),
    testMatch: ['<rootDir>/__tests__/phones/boot.ts'],
  })),
};
