const nodeJestConfig = require('../nodeJestConfig')

/** Base configuration of a Jest run whose test files share one backend. They must run serially. */
module.exports = {
  ...nodeJestConfig,
  globalSetup: '<rootDir>/test/support/backend/setUpBackend.js',
  globalTeardown: '<rootDir>/test/support/backend/tearDownBackend.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/backend/setUpTestFile.js'],
  maxWorkers: 1,
  testTimeout: 300_000
}
