import { searchSymbols } from './searchSymbols'

const NAME_BY_KEY = { 'symbols.car': 'Véhicule léger', 'symbols.bicycle': 'Bisiklet', 'symbols.truck': 'Tır' }
const translate = key => NAME_BY_KEY[key] ?? ''

describe('searchSymbols', () => {
  it.each([
    ['/b', 'symbols.bicycle'],
    [' leger  VEHICULE ', 'symbols.car'],
    ['BİSİKLET', 'symbols.bicycle'],
    ['TIR', 'symbols.truck']
  ])('finds by %j', (query, expectedNameKey) => {
    expect(searchSymbols(query, translate)[0].nameKey).toBe(expectedNameKey)
  })

  it('treats a pattern as text', () => {
    expect(searchSymbols('.*(', translate)).toEqual([])
  })
})
