import { createOutline, extendOutline, reducePoints, splitSegments } from './trackOutline'
import { buildPoint } from '../../test/support/tracks/trackFixtures'

function buildPoints({ pointCount, segmentPointCount = pointCount }) {
  return Array.from({ length: pointCount }, (_, index) =>
    buildPoint({ distanceM: index * 10, segmentIndex: Math.floor(index / segmentPointCount) })
  )
}

const getDistancesM = points => points.map(point => point.distanceM)

describe('extendOutline', () => {
  it('stays within maxPointCount while points are appended one by one', () => {
    let outline = createOutline(100)

    const pointCounts = buildPoints({ pointCount: 5000 }).map(point => {
      outline = extendOutline(outline, [point])
      return outline.points.length
    })

    expect(Math.max(...pointCounts)).toBe(100)
  })

  it('leaves the previous outline unchanged', () => {
    const outline = createOutline(100)

    extendOutline(outline, buildPoints({ pointCount: 3 }))

    expect(outline.points).toEqual([])
  })
})

describe('reducePoints', () => {
  it('keeps every point of a short track', () => {
    expect(getDistancesM(reducePoints(buildPoints({ pointCount: 4 }), 4))).toEqual([0, 10, 20, 30])
  })

  it('spaces the points of a long track evenly and keeps the last', () => {
    expect(getDistancesM(reducePoints(buildPoints({ pointCount: 14 }), 5))).toEqual([0, 40, 80, 120, 130])
  })

  it('keeps both ends of each segment, even beyond maxPointCount', () => {
    const points = reducePoints(buildPoints({ pointCount: 30, segmentPointCount: 10 }), 4)

    expect(splitSegments(points).map(getDistancesM)).toEqual([
      [0, 90],
      [100, 190],
      [200, 290]
    ])
  })
})
