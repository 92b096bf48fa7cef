import { transformAsync } from '@babel/core'
import { readFile } from 'node:fs/promises'

const VIEW_MODULE_PATTERN = /[\\/]src[\\/](screens|ui|navigation)[\\/].*\.jsx?$/
const LIBRARY_MODULE_PATTERN = /react-native-gesture-handler[\\/].*Reanimated.*\.js$/

const transformedCodeBySource = new Map()

async function transformWorklets(source, filename) {
  const { code } = await transformAsync(source, {
    filename,
    configFile: false,
    parserOpts: { plugins: ['jsx'] },
    plugins: ['react-native-worklets/plugin']
  })
  return code
}

async function loadModule({ path }) {
  const source = await readFile(path, 'utf8')
  if (!source.includes('react-native-reanimated')) return undefined

  if (!transformedCodeBySource.has(source)) transformedCodeBySource.set(source, await transformWorklets(source, path))
  return { contents: transformedCodeBySource.get(source), loader: 'jsx' }
}

/** Runs Babel over the modules that use Reanimated, whose hooks take their dependencies from the worklets plugin. */
export const workletPlugin = {
  name: 'worklets',
  setup(build) {
    build.onLoad({ filter: VIEW_MODULE_PATTERN }, loadModule)
    build.onLoad({ filter: LIBRARY_MODULE_PATTERN }, loadModule)
  }
}
