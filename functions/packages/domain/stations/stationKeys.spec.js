import { createStation } from './station.js'
import { encodeDocumentId, getStationQueryKeys } from './stationKeys.js'

describe('encodeDocumentId', () => {
  it.each([
    ['Q1ABC-7', 'Q1ABC-7'],
    ['A/B', 'A%002fB'],
    ['..', '%002e%002e'],
    ['__x__', '%005f%005fx%005f%005f'],
    ['A%002fB', 'A%0025002fB']
  ])('encodes %s as %s', (stationId, expectedId) => {
    expect(encodeDocumentId(stationId)).toBe(expectedId)
  })
})

describe('getStationQueryKeys', () => {
  it('returns the geohash, search key and callsign of a station', () => {
    const station = { ...createStation('Q1ABC-7'), lat: 57.64911, lon: 10.40744, lastHeardAt: 0 }

    expect(getStationQueryKeys(station)).toEqual({
      geohashKey: 'u4pruy:Q1ABC-7',
      searchKey: 'Q1ABC-7',
      callsign: 'Q1ABC'
    })
  })

  it('gives an object an upper-case search key and no callsign', () => {
    const station = { ...createStation('Aid 3'), ownerCallsign: 'Q2DEF', lastHeardAt: 0 }

    expect(getStationQueryKeys(station)).toMatchObject({ searchKey: 'AID 3', callsign: null })
  })

  it('excludes a station that has not been heard from every query', () => {
    expect(getStationQueryKeys(createStation('Q1ABC'))).toEqual({ geohashKey: null, searchKey: null, callsign: null })
  })
})
