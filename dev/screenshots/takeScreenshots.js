import path from 'node:path'
import { chromium } from 'playwright-core'

import { captureScene } from './runner/captureScene.js'
import { findScenes } from './runner/findScenes.js'
import { parseOptions } from './runner/parseOptions.js'
import { writeContactSheets } from './runner/writeContactSheets.js'
import { getChromiumOptions } from '../preview/browser/chromiumOptions.js'
import { PHONE_CONTEXT_OPTIONS } from '../preview/browser/phoneContextOptions.js'
import { startPageServer } from '../preview/server/startPageServer.js'

const PIXEL_RATIO = 2
const PAGE_LOAD_TIMEOUT_MS = 120_000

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

async function captureArea(browserContext, { area, scenes, themes, ...variant }) {
  const outputDirectory = getOutputDirectory(variant)
  const filePaths = []
  for (const scene of scenes.filter(candidate => candidate.area === area)) {
    for (const theme of themes) {
      const filePath = path.join(outputDirectory, `${scene.id}-${theme}.png`)
      reportResult(filePath, await captureScene(browserContext, { ...variant, scene, theme, filePath }))
      filePaths.push(filePath)
    }
  }
  const pathPrefix = path.join(outputDirectory, 'sheets', area)
  const sheetPaths = await writeContactSheets(browserContext.browser(), {
    filePaths,
    pathPrefix,
    pixelRatio: PIXEL_RATIO
  })
  console.log(sheetPaths.join('\n'))
}

async function captureScenes(browserContext, { nameFilters, languages, ...options }) {
  const scenes = await findScenes(browserContext, nameFilters)
  for (const language of languages) {
    for (const area of new Set(scenes.map(scene => scene.area))) {
      await captureArea(browserContext, { ...options, area, scenes, language })
    }
  }
}

async function takeScreenshots() {
  const options = parseOptions(process.argv.slice(2))
  const browser = await chromium.launch(getChromiumOptions())
  let server
  try {
    server = await startPageServer({ entryPath: 'dev/screenshots/page/index.js', isRebuiltOnReload: false })
    const browserContext = await browser.newContext({
      ...PHONE_CONTEXT_OPTIONS,
      baseURL: server.url,
      deviceScaleFactor: PIXEL_RATIO
    })
    browserContext.setDefaultNavigationTimeout(PAGE_LOAD_TIMEOUT_MS)
    await captureScenes(browserContext, options)
  } finally {
    await browser.close()
    await server?.stop()
  }
}

takeScreenshots().catch(error => {
  console.error(error.message)
  process.exitCode = 1
})
