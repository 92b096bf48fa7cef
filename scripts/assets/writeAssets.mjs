import { Resvg } from '@resvg/resvg-js'
import { mkdir, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { PNG } from 'pngjs'

const PNG_COLOR_TYPE_RGB = 2

const FONT_OPTIONS = {
  loadSystemFonts: false,
  fontFiles: ['assets/fonts/Roboto-Bold.ttf'],
  defaultFontFamily: 'Roboto'
}

export async function writeAsset(filePath, content) {
  await mkdir(path.dirname(filePath), { recursive: true })
  await writeFile(filePath, content)
}

function rasterizeSvg(svg, widthPx) {
  return new Resvg(svg, { fitTo: { mode: 'width', value: widthPx }, font: FONT_OPTIONS }).render()
}

export function writePng(filePath, svg, widthPx) {
  return writeAsset(filePath, rasterizeSvg(svg, widthPx).asPng())
}

export function writeOpaquePng(filePath, svg, widthPx) {
  const { width, height, pixels } = rasterizeSvg(svg, widthPx)
  return writeAsset(filePath, PNG.sync.write({ width, height, data: pixels }, { colorType: PNG_COLOR_TYPE_RGB }))
}
