import { EMPTY_STATISTICS, extendStatistics } from './trackStatistics'
import { buildPoint } from '../../test/support/tracks/trackFixtures'

function computeStatistics(fieldName, values) {
  return extendStatistics(
    EMPTY_STATISTICS,
    values.map(value => buildPoint({ [fieldName]: value }))
  )
}

describe('extendStatistics', () => {
  it('sums ascent and descent separately', () => {
    expect(computeStatistics('altitudeM', [100, 150, 130, 200])).toMatchObject({ ascentM: 120, descentM: 20 })
  })

  it('ignores altitude noise on level ground', () => {
    expect(computeStatistics('altitudeM', [100, 106, 95, 107, 94])).toMatchObject({ ascentM: 0, descentM: 0 })
  })

  it('counts a climb made of small steps', () => {
    expect(computeStatistics('altitudeM', [100, 105, 110, 115, 120]).ascentM).toBe(20)
  })

  it('skips an unknown altitude', () => {
    expect(computeStatistics('altitudeM', [500, null, 500])).toMatchObject({ ascentM: 0, descentM: 0 })
  })

  it('finds a highest point below sea level', () => {
    expect(computeStatistics('altitudeM', [-80, -60, -70]).maxAltitudeM).toBe(-60)
  })

  it('has no top speed if every speed is unknown', () => {
    expect(computeStatistics('speedKmh', [null, null]).maxSpeedKmh).toBeNull()
  })
})
