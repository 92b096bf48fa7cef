import { existsSync } from 'node:fs'
import { readFile } from 'node:fs/promises'
import path from 'node:path'

// In order of preference: screenshots are taken at a device pixel ratio of 2.
const SCALE_VARIANTS = [
  { suffix: '@2x', scale: 2 },
  { suffix: '@3x', scale: 3 },
  { suffix: '', scale: 1 }
]
const PNG_WIDTH_OFFSET_BYTES = 16
const PNG_HEIGHT_OFFSET_BYTES = 20

function resolveScaleVariant({ path: importPath, resolveDir }) {
  const variants = SCALE_VARIANTS.map(({ suffix, scale }) => ({
    path: path.resolve(resolveDir, importPath.replace(/\.png$/, `${suffix}.png`)),
    namespace: 'image-asset',
    pluginData: { scale }
  }))
  return variants.find(variant => existsSync(variant.path))
}

async function loadImageSource({ path: filePath, pluginData: { scale } }) {
  const bytes = await readFile(filePath)
  const imageSource = {
    uri: `data:image/png;base64,${bytes.toString('base64')}`,
    width: bytes.readUInt32BE(PNG_WIDTH_OFFSET_BYTES) / scale,
    height: bytes.readUInt32BE(PNG_HEIGHT_OFFSET_BYTES) / scale,
    scale
  }
  return { contents: `module.exports = ${JSON.stringify(imageSource)}` }
}

/** Turns an import of `name.png` into an image source, choosing among `name@2x.png` and its siblings as Metro does. */
export const imageAssetPlugin = {
  name: 'image-asset',
  setup(build) {
    build.onResolve({ filter: /\.png$/ }, resolveScaleVariant)
    build.onLoad({ filter: /\.png$/, namespace: 'image-asset' }, loadImageSource)
  }
}
