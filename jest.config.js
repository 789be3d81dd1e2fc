const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const common = {
  // These ship only as ES modules.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(p-timeout|@exodus/bytes|saxen|'),
  ),
  moduleNameMapper: { '^expo-file-system$': '<rootDir>/tests/support/expoFileSystem.js' },
};

const phone = (platform) => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/app/*.test.js'],
  setupFiles: ['<rootDir>/tests/app/support/setup.js'],
});

module.exports = {
  testTimeout: 120 * 1000,
  projects: [
    {
      ...common,
      displayName: 'core',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/core/*.test.js'],
    },
    phone('ios'),
    phone('android'),
  ],
};
