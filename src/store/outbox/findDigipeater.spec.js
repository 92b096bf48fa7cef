import { findDigipeater } from './findDigipeater'

describe('findDigipeater', () => {
  it.each([
    ['WIDE1-1,WIDE2-1', null],
    ['Q3DIG*,WIDE2-1', 'Q3DIG'],
    ['Q3DIG,WIDE1*,WIDE2-1', 'Q3DIG'],
    ['Q3DIG,WIDE1,Q4TOP-2,WIDE2*', 'Q4TOP-2'],
    ['WIDE1*,WIDE2-1', 'WIDE1']
  ])('reads the path %s as %s', (path, expected) => {
    expect(findDigipeater(path.split(','))).toBe(expected)
  })
})
