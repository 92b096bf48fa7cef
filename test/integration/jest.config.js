const backendJestConfig = require('../support/backend/backendJestConfig')

module.exports = {
  ...backendJestConfig,
  testMatch: ['<rootDir>/test/{integration,rules}/**/*.spec.js']
}
