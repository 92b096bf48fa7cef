import { fitCamera, panCamera } from './mapCamera'

const AREA = { width: 512, height: 256, maxZoom: 15 }

describe('panCamera', () => {
  it('moves the center against the translation', () => {
    const { center } = panCamera({ center: { lat: 0, lon: 0 }, zoom: 0 }, { x: 128, y: 128 })

    expect(center).toEqual({ lat: expect.closeTo(66.513, 3), lon: -90 })
  })

  it('wraps the longitude at the antimeridian', () => {
    const { center } = panCamera({ center: { lat: 0, lon: 135 }, zoom: 0 }, { x: -128, y: 0 })

    expect(center.lon).toBe(-135)
  })
})

describe('fitCamera', () => {
  it('rounds the zoom down to a half level', () => {
    expect(fitCamera({ lat: 0, lon: 0 }, { lat: 0, lon: 60 }, AREA).zoom).toBe(2.5)
  })

  it('spans the antimeridian the short way', () => {
    const camera = fitCamera({ lat: 0, lon: 179 }, { lat: 0, lon: -177 }, AREA)

    expect(camera).toEqual({ center: { lat: 0, lon: expect.closeTo(-179) }, zoom: 6 })
  })

  it('uses maxZoom for two equal positions', () => {
    expect(fitCamera({ lat: 48, lon: 11 }, { lat: 48, lon: 11 }, AREA).zoom).toBe(15)
  })
})
