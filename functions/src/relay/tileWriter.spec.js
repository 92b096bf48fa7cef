import { createStation } from '@widepath/domain'

import { createCellIndex } from './cellIndex.js'
import { createTileWriter } from './tileWriter.js'

function buildStation(id, lon = 11.3) {
  return { ...createStation(id), lat: 45, lon, lastHeardAt: 0 }
}

function setUpTileWriter(storedTiles = []) {
  const cellIndex = createCellIndex()
  const commitWrites = jest.fn()
  const database = { fetchTiles: async () => storedTiles }
  const tileWriter = createTileWriter({ database, cellIndex, commitWrites, tileWriteIntervalMs: 30_000 })

  async function collectWritesAfter(delayMs) {
    jest.advanceTimersByTime(delayMs)
    commitWrites.mockClear()
    await tileWriter.storeDueTiles()
    return commitWrites.mock.calls.flat(2)
  }

  return { cellIndex, tileWriter, collectWritesAfter }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

describe('createTileWriter', () => {
  it('writes the tiles of a first station without delay', async () => {
    const { cellIndex, collectWritesAfter } = setUpTileWriter()

    cellIndex.setStation(buildStation('Q1ABC'))

    expect(await collectWritesAfter(0)).toHaveLength(8)
  })

  it('writes a changed tile 30 s after its previous write', async () => {
    const { cellIndex, collectWritesAfter } = setUpTileWriter()
    cellIndex.setStation(buildStation('Q1ABC'))
    await collectWritesAfter(0)

    cellIndex.setStation(buildStation('Q2DEF'))

    expect(await collectWritesAfter(29_999)).toHaveLength(0)
    expect(await collectWritesAfter(1)).toHaveLength(8)
  })

  it('writes nothing for a movement too small to see', async () => {
    const { cellIndex, collectWritesAfter } = setUpTileWriter()
    cellIndex.setStation(buildStation('Q1ABC', 11.3))
    await collectWritesAfter(0)

    cellIndex.setStation(buildStation('Q1ABC', 11.3001))

    expect(await collectWritesAfter(30_000)).toEqual([])
  })

  it('deletes a stored tile that has no stations', async () => {
    const storedTile = { tileKey: '7-1-1', cells: [{ stationCount: 3 }], writtenAt: 0 }
    const { tileWriter, collectWritesAfter } = setUpTileWriter([storedTile])

    await tileWriter.loadStoredTiles()

    expect(await collectWritesAfter(0)).toEqual([{ path: 'stationCells/7-1-1', fields: null }])
  })
})
