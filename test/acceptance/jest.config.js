const backendJestConfig = require('../support/backend/backendJestConfig')

module.exports = {
  ...backendJestConfig,
  testMatch: ['<rootDir>/test/acceptance/**/*.spec.js'],
  globalSetup: '<rootDir>/test/support/browser/setUpBrowser.js',
  globalTeardown: '<rootDir>/test/support/browser/tearDownBrowser.js',
  setupFilesAfterEnv: [...backendJestConfig.setupFilesAfterEnv, '<rootDir>/test/support/browser/setUpTestFile.js']
}
