import { runScene } from './runScene'
import { mapInspector } from '../../preview/map'

const SCENE_TIMEOUT_MS = 180_000

// esbuild bundles every module that the template matches.
async function importScenes(area) {
  const { scenes } = await import(`../scenes/${area}.js`)
  return scenes
}

async function listAreaScenes(area) {
  const scenes = await importScenes(area)
  return scenes.map(({ name, size }) => ({ id: `${area}-${name}`, area, name, size }))
}

function rejectAfterTimeout() {
  return new Promise((_resolve, reject) => {
    setTimeout(reject, SCENE_TIMEOUT_MS, new Error(`The scene did not finish within ${SCENE_TIMEOUT_MS} ms`))
  })
}

// The interface that the runner calls through Playwright.
Object.assign(window, {
  mapInspector,

  async listScenes(areas) {
    const scenesByArea = await Promise.all(areas.map(listAreaScenes))
    return scenesByArea.flat()
  },

  async runScene({ area, name, ...variant }) {
    const scenes = await importScenes(area)
    const scene = scenes.find(candidate => candidate.name === name)
    await Promise.race([runScene(scene, variant), rejectAfterTimeout()])
  }
})
