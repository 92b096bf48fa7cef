const path = require('node:path')

/** Base configuration of every Jest project that runs in plain Node, without React Native. */
module.exports = {
  rootDir: path.resolve(__dirname, '../..'),
  testEnvironment: 'node',
  transform: {
    '\\.m?js$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/preset-env', { targets: { node: 'current' }, exclude: ['transform-dynamic-import'] }]]
      }
    ]
  },
  transformIgnorePatterns: ['/node_modules/(?!debounce/)']
}
