import { createStation } from '@widepath/domain'

import { createCellIndex } from './cellIndex.js'

const WORLD_TILE_KEY = '0-0-0'

function buildStation(id, fields) {
  return {
    ...createStation(id),
    lat: 45,
    lon: 11.25,
    symbolTable: '/',
    symbolCode: '>',
    lastHeardAt: 600_000,
    ...fields
  }
}

function createIndexWith(...stations) {
  const cellIndex = createCellIndex()
  stations.forEach(cellIndex.setStation)
  return cellIndex
}

describe('createCellIndex', () => {
  it('identifies the only station of a cell', () => {
    const [cell] = createIndexWith(buildStation('Q1ABC')).getCells(WORLD_TILE_KEY)

    expect(cell).toEqual({
      id: '3-4-2',
      stationCount: 1,
      lat: 45,
      lon: 11.25,
      station: { id: 'Q1ABC', symbolTable: '/', symbolCode: '>', lastHeardAt: 600_000 },
      weatherCount: 0,
      weatherLat: null,
      weatherLon: null,
      weatherStation: null
    })
  })

  it('positions a cell at the centroid of its stations', () => {
    const cellIndex = createIndexWith(buildStation('Q1ABC', { lon: 11.25 }), buildStation('Q2DEF', { lon: 33.75 }))

    expect(cellIndex.getCells(WORLD_TILE_KEY)).toMatchObject([{ stationCount: 2, lon: 22.5, station: null }])
  })

  it('aggregates weather stations separately', () => {
    const cellIndex = createIndexWith(
      buildStation('Q1ABC'),
      buildStation('Q2WX', { lon: 33.75, weather: { tempC: 1 } })
    )

    expect(cellIndex.getCells(WORLD_TILE_KEY)).toMatchObject([
      { stationCount: 2, weatherCount: 1, weatherLon: 33.75, weatherStation: { id: 'Q2WX' } }
    ])
  })

  it('moves a station between cells', () => {
    const cellIndex = createIndexWith(buildStation('Q1ABC'))
    cellIndex.getCells(WORLD_TILE_KEY)

    cellIndex.setStation(buildStation('Q1ABC', { lon: -90 }))

    expect(cellIndex.getCells(WORLD_TILE_KEY)).toMatchObject([{ stationCount: 1, lon: -90 }])
  })

  it('identifies the station that remains after a removal', () => {
    const cellIndex = createIndexWith(buildStation('Q1ABC'), buildStation('Q2DEF'))
    cellIndex.getCells(WORLD_TILE_KEY)

    cellIndex.removeStation('Q1ABC')

    expect(cellIndex.getCells(WORLD_TILE_KEY)).toMatchObject([{ stationCount: 1, station: { id: 'Q2DEF' } }])
  })

  it('removes a killed object', () => {
    const cellIndex = createIndexWith(buildStation('AID 3'), buildStation('AID 3', { isKilled: true }))

    expect(cellIndex.getCells(WORLD_TILE_KEY)).toEqual([])
  })

  it('ignores a station without a position', () => {
    expect(createIndexWith(createStation('Q1ABC')).takeChangedTileKeys()).toEqual([])
  })

  it('reports one changed tile per level', () => {
    const tileKeys = createIndexWith(buildStation('Q1ABC')).takeChangedTileKeys()

    expect(tileKeys).toEqual(['7-68-46', '6-34-23', '5-17-11', '4-8-5', '3-4-2', '2-2-1', '1-1-0', '0-0-0'])
  })
})
