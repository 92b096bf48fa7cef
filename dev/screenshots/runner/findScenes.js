import { readdir } from 'node:fs/promises'
import path from 'node:path'

const SCENE_DIRECTORY = 'dev/screenshots/scenes'

function matchesFilters({ id }, nameFilters) {
  return nameFilters.length === 0 || nameFilters.some(nameFilter => id.toLowerCase().includes(nameFilter.toLowerCase()))
}

/** Returns `{ id, area, name, size }` of the scenes whose id, `area-name`, contains one of `nameFilters`. */
export async function findScenes(scenePage, nameFilters) {
  const areas = (await readdir(SCENE_DIRECTORY))
    .filter(fileName => fileName.endsWith('.js'))
    .map(fileName => path.parse(fileName).name)
  const scenes = await scenePage.listScenes(areas)

  const matchingScenes = scenes.filter(scene => matchesFilters(scene, nameFilters))
  if (matchingScenes.length === 0) {
    throw new Error(`No scene matches "${nameFilters.join(' ')}". Areas: ${areas.join(', ')}`)
  }
  return matchingScenes
}
