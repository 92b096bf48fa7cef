import { buildTimeSeries } from './timeSeries'

function buildPoints(values, sinceAt = 0) {
  const samples = values.map((value, index) => ({ receivedAt: index * 10, report: { value } }))
  return buildTimeSeries(samples, { sinceAt, getValue: report => report.value })
}

const getValues = points => points.map(point => point.value)

describe('buildTimeSeries', () => {
  it('omits samples without a value but keeps zero', () => {
    expect(buildPoints([0, null, 2])).toEqual([
      { receivedAt: 0, value: 0 },
      { receivedAt: 20, value: 2 }
    ])
  })

  it('omits samples before sinceAt', () => {
    expect(getValues(buildPoints([1, 2, 3], 10))).toEqual([2, 3])
  })

  it('reduces a long series to at most 242 points', () => {
    const values = Array.from({ length: 10_000 }, (_value, index) => Math.sin(index))

    expect(buildPoints(values).length).toBeLessThanOrEqual(242)
  })

  it('keeps the single-sample extremes of a long series in order', () => {
    const values = [...Array(5003).fill(0), 99, -99, ...Array(5000).fill(0)]

    expect(getValues(buildPoints(values)).filter(Boolean)).toEqual([99, -99])
  })
})
