import path from 'node:path'
import { chromium } from 'playwright-core'

import { findScenes } from './runner/findScenes.js'
import { openScenePage, PIXEL_RATIO } from './runner/openScenePage.js'
import { parseOptions } from './runner/parseOptions.js'
import { writeContactSheets } from './runner/writeContactSheets.js'
import { getChromiumOptions } from '../preview/browser/chromiumOptions.js'
import { startPageServer } from '../preview/server/startPageServer.js'

function getOutputDirectory({ language, size, fontScale }) {
  const fontScaleSuffix = fontScale === 1 ? '' : `-font${fontScale}`
  return path.join('build', 'screenshots', `${language}-${size.width}x${size.height}${fontScaleSuffix}`)
}

function reportResult(filePath, errorMessages) {
  if (errorMessages.length === 0) {
    console.log(filePath)
    return
  }
  console.error(`${filePath} FAILED\n${errorMessages.join('\n').replace(/^/gm, '    ')}`)
  process.exitCode = 1
}

async function captureArea({ browser, scenePage }, { area, scenes, themes, ...variant }) {
  const outputDirectory = getOutputDirectory(variant)
  const filePaths = []
  for (const scene of scenes.filter(candidate => candidate.area === area)) {
    for (const theme of themes) {
      const filePath = path.join(outputDirectory, `${scene.id}-${theme}.png`)
      reportResult(filePath, await scenePage.captureScene({ ...variant, scene, theme, filePath }))
      filePaths.push(filePath)
    }
  }
  const pathPrefix = path.join(outputDirectory, 'sheets', area)
  const sheetPaths = await writeContactSheets(browser, {
    filePaths,
    pathPrefix,
    pixelRatio: PIXEL_RATIO
  })
  console.log(sheetPaths.join('\n'))
}

async function captureScenes(browser, serverUrl, { nameFilters, languages, ...options }) {
  const scenePage = await openScenePage(browser, serverUrl)
  const scenes = await findScenes(scenePage, nameFilters)
  for (const language of languages) {
    for (const area of new Set(scenes.map(scene => scene.area))) {
      await captureArea({ browser, scenePage }, { ...options, area, scenes, language })
    }
  }
}

async function takeScreenshots() {
  const options = parseOptions(process.argv.slice(2))
  const browser = await chromium.launch(getChromiumOptions())
  let server
  try {
    server = await startPageServer({ entryPath: 'dev/screenshots/page/index.js', isRebuiltOnReload: false })
    await captureScenes(browser, server.url, options)
  } finally {
    await browser.close()
    await server?.stop()
  }
}

takeScreenshots().catch(error => {
  console.error(error.message)
  process.exitCode = 1
})
