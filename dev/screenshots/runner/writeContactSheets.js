import { readFile } from 'node:fs/promises'
import path from 'node:path'

const SCREENSHOTS_PER_SHEET = 8
const SHEET_VIEWPORT = { width: 1660, height: 100 }
const SHEET_STYLE = `
  body { display: flex; flex-wrap: wrap; gap: 20px; margin: 20px; background: #dde2e8; font: 16px sans-serif }
  figure { margin: 0; width: min-content; text-align: center }
  img { display: block; margin-bottom: 8px; border-radius: 24px }`

async function renderFigure(filePath, pixelRatio) {
  const imageUrl = `data:image/png;base64,${await readFile(filePath, 'base64')}`
  return `<figure><img srcset="${imageUrl} ${pixelRatio}x">${path.parse(filePath).name}</figure>`
}

/** Lays the screenshots out side by side in `<pathPrefix>-1.png`, `<pathPrefix>-2.png`… and returns those paths. */
export async function writeContactSheets(browser, { filePaths, pathPrefix, pixelRatio }) {
  const page = await browser.newPage({ viewport: SHEET_VIEWPORT })
  const sheetPaths = []
  for (let index = 0; index < filePaths.length; index += SCREENSHOTS_PER_SHEET) {
    const sheetFilePaths = filePaths.slice(index, index + SCREENSHOTS_PER_SHEET)
    const figures = await Promise.all(sheetFilePaths.map(filePath => renderFigure(filePath, pixelRatio)))
    const sheetPath = `${pathPrefix}-${sheetPaths.length + 1}.png`
    await page.setContent(`<style>${SHEET_STYLE}</style>${figures.join('')}`)
    await page.screenshot({ path: sheetPath, fullPage: true })
    sheetPaths.push(sheetPath)
  }
  await page.close()
  return sheetPaths
}
