import { convertLayerStyle } from './convertLayerStyle'

describe('convertLayerStyle', () => {
  it('splits a line style into layout and paint', () => {
    expect(convertLayerStyle('line', { lineCap: 'round', lineJoin: 'round', lineWidth: 3, lineOffset: 1 })).toEqual({
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-width': 3, 'line-offset': 1 }
    })
  })

  it("treats only a symbol's colour, opacity and halo as paint", () => {
    const style = { iconImage: 'car', iconOpacity: 0.5, textOffset: [0, 1], textColor: 'red', textHaloWidth: 1 }

    expect(convertLayerStyle('symbol', style).paint).toEqual({
      'icon-opacity': 0.5,
      'text-color': 'red',
      'text-halo-width': 1
    })
  })

  it('replaces a Mapbox font with the bundled one', () => {
    expect(convertLayerStyle('symbol', { textFont: ['DIN Pro Bold'] }).layout).toEqual({
      'text-font': ['RobotoMono-Bold']
    })
  })
})
