import { context } from 'esbuild'

import { imageAssetPlugin } from './imageAssetPlugin.js'
import { workletPlugin } from './workletPlugin.js'

const BUILD_OPTIONS = {
  bundle: true,
  write: false,
  format: 'iife',
  logLevel: 'silent',
  alias: { 'react-native': 'react-native-web' },
  resolveExtensions: ['.web.tsx', '.web.ts', '.web.js', '.js', '.jsx', '.tsx', '.ts', '.json'],
  mainFields: ['browser', 'module', 'main'],
  // React Native libraries publish JSX in .js files. The page declares the fonts.
  loader: { '.js': 'jsx', '.ttf': 'empty' },
  jsx: 'automatic',
  define: { __DEV__: 'true', global: 'globalThis', 'process.env.NODE_ENV': '"development"', 'process.env': '{}' },
  plugins: [imageAssetPlugin, workletPlugin]
}

/** Returns an incremental bundler. `buildBundle()` resolves to the script's bytes, or rejects with esbuild's errors. */
export async function createBundler(entryPath) {
  const buildContext = await context({ ...BUILD_OPTIONS, entryPoints: [entryPath] })

  async function buildBundle() {
    const { outputFiles } = await buildContext.rebuild()
    return outputFiles[0].contents
  }

  return { buildBundle, stop: () => buildContext.dispose() }
}
