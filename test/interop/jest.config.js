const path = require('node:path')

const { projects, testTimeout } = require('../../jest.config')

module.exports = {
  ...projects.find(project => project.displayName === 'app'),
  displayName: 'interop',
  rootDir: path.resolve(__dirname, '../..'),
  testMatch: ['<rootDir>/test/interop/**/*.spec.js'],
  testTimeout,
  // The app project's setup installs fake timers, and external programs need the real clock.
  setupFilesAfterEnv: []
}
