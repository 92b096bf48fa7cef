import { isDeepStrictEqual } from 'node:util'

import { buildTileWrite } from './documentWrites.js'

// A full tile is about 16 KB, and a commit is limited to 10 MiB.
const MAX_TILES_PER_COMMIT = 400
const MISSING_TILE = { cells: [], writtenAt: 0 }

/** Keeps the `stationCells` documents equal to `cellIndex`, writing each at most once per `tileWriteIntervalMs`. */
export function createTileWriter({ database, cellIndex, commitWrites, tileWriteIntervalMs }) {
  const storedTiles = new Map()
  const pendingTileKeys = new Set()

  /** Every stored tile is compared with the index afterwards, which repairs what a crashed relay left out of date. */
  async function loadStoredTiles() {
    for (const tile of await database.fetchTiles()) {
      storedTiles.set(tile.tileKey, tile)
      pendingTileKeys.add(tile.tileKey)
    }
  }

  function getPendingTileKeys() {
    for (const tileKey of cellIndex.takeChangedTileKeys()) pendingTileKeys.add(tileKey)
    return pendingTileKeys
  }

  function takeDueTiles() {
    const dueTiles = []
    for (const tileKey of getPendingTileKeys()) {
      const storedTile = storedTiles.get(tileKey) ?? MISSING_TILE
      if (Date.now() - storedTile.writtenAt < tileWriteIntervalMs) continue
      pendingTileKeys.delete(tileKey)
      const cells = cellIndex.getCells(tileKey)
      // Retaining the index's own cells lets the next comparison skip those with the same identity.
      if (isDeepStrictEqual(cells, storedTile.cells)) storedTiles.set(tileKey, { ...storedTile, cells })
      else dueTiles.push({ tileKey, cells })
      if (dueTiles.length === MAX_TILES_PER_COMMIT) break
    }
    return dueTiles
  }

  /** Commits one batch of changed tiles. */
  async function storeDueTiles() {
    const tiles = takeDueTiles()
    if (tiles.length > 0) await commitWrites(tiles.map(buildTileWrite))
    for (const { tileKey, cells } of tiles) storedTiles.set(tileKey, { cells, writtenAt: Date.now() })
  }

  return { loadStoredTiles, storeDueTiles, hasPendingTiles: () => getPendingTileKeys().size > 0 }
}
