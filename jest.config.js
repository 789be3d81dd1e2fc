const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const common = {
  // These ship only as ES modules.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(p-timeout|hucre|@exodus/bytes|saxen|'),
  ),
  transform: { '\\.mjs$': 'babel-jest' },
  moduleNameMapper: {
    '^expo-file-system$': '<rootDir>/tests/support/expoFileSystem.js',
    // As metro.config.js has it.
    '^hucre/xlsx$': '<rootDir>/node_modules/hucre/dist/xlsx/stream-writer.mjs',
  },
};

const phone = (platform) => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/app/*.test.js'],
  setupFiles: ['<rootDir>/tests/app/support/setup.js'],
});

module.exports = {
  testTimeout: 300 * 1000,
  projects: [
    {
      ...common,
      displayName: 'core',
      testEnvironment: 'node',
      transform: { '\\.m?js$': 'babel-jest' },
      testMatch: ['<rootDir>/tests/core/*.test.js'],
    },
    phone('ios'),
    phone('android'),
  ],
};
