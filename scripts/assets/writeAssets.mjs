import { Resvg } from '@resvg/resvg-js'
import { mkdir, writeFile } from 'node:fs/promises'
import path from 'node:path'

const FONT_OPTIONS = {
  loadSystemFonts: false,
  fontFiles: ['assets/fonts/Roboto-Bold.ttf'],
  defaultFontFamily: 'Roboto'
}

export async function writeAsset(filePath, content) {
  await mkdir(path.dirname(filePath), { recursive: true })
  await writeFile(filePath, content)
}

export function rasterizeSvg(svg, widthPx) {
  return new Resvg(svg, { fitTo: { mode: 'width', value: widthPx }, font: FONT_OPTIONS }).render()
}

export function writePng(filePath, svg, widthPx) {
  return writeAsset(filePath, rasterizeSvg(svg, widthPx).asPng())
}
