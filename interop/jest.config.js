const { projects, testTimeout } = require('../jest.config');

const { moduleNameMapper, transformIgnorePatterns } = projects[0];

module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/interop'],
  testMatch: ['**/*.test.ts'],
  moduleNameMapper,
  transformIgnorePatterns,
  testTimeout,
};
