const nodeJestConfig = require('./test/support/nodeJestConfig')

const UNTRANSPILED_PACKAGE_PREFIXES = [
  '@?firebase',
  '@?react-native',
  '@iternio',
  '@react-navigation',
  '@reduxjs',
  '@rnmapbox',
  '@shopify/flash-list',
  'debounce',
  'immer',
  'react-redux',
  'standard-navigation'
]

module.exports = {
  // The first render in a test file transpiles React Native's lazily required modules.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/{src,dev/fakes,test/contracts,test/faults,test/native}/**/*.spec.{js,jsx}'],
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpReactNative.js'],
      transform: {
        '\\.(mjs|[jt]sx?)$': 'babel-jest',
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js'
      },
      transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`]
    },
    {
      ...nodeJestConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/{functions,dev,scripts}/**/*.spec.js'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/dev/fakes/']
    }
  ]
}
