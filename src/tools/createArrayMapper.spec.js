import { createArrayMapper } from './createArrayMapper'

describe('createArrayMapper', () => {
  it('maps only the items that changed', () => {
    const mapItem = jest.fn()
    const mapItems = createArrayMapper(mapItem)

    mapItems(['a', 'b'])
    mapItems(['a', 'c'])

    expect(mapItem.mock.calls).toEqual([['a'], ['b'], ['c']])
  })

  it.each([
    ['a replacement', ['a', 'c'], ['A', 'C']],
    ['a removal', ['b'], ['B']],
    ['an insertion', ['c', 'a', 'b'], ['C', 'A', 'B']]
  ])('returns the result of every item after %s', (_change, items, expectedResults) => {
    const mapItems = createArrayMapper(item => item.toUpperCase())
    mapItems(['a', 'b'])

    expect(mapItems(items)).toEqual(expectedResults)
  })
})
