const { readdirSync } = require('node:fs')
const path = require('node:path')

const MODULES_DIRECTORY = path.join(__dirname, 'modules')

// Each directory of modules/ is autolinked like an installed package.
const localModules = readdirSync(MODULES_DIRECTORY, { withFileTypes: true })
  .filter(entry => entry.isDirectory())
  .map(({ name }) => [`widepath-${name}`, { root: path.join(MODULES_DIRECTORY, name) }])

module.exports = { dependencies: Object.fromEntries(localModules) }
