import { parseDecimal } from './parseDecimal'

describe('parseDecimal', () => {
  it.each([
    ['60', 60],
    [' 1 800 ', 1800],
    ['2,5', 2.5],
    ['2.5', 2.5],
    ['0,125', 0.125],
    ['６０', 60],
    ['-3', -3]
  ])('reads %j as %d', (text, expectedValue) => {
    expect(parseDecimal(text)).toBe(expectedValue)
  })

  it.each(['', 'fast', '1e3', '0x10', '1,2,3'])('rejects %j', text => {
    expect(parseDecimal(text)).toBeNaN()
  })

  it.each(['1,800', '1.800'])('rejects the ambiguous separator in %j', text => {
    expect(parseDecimal(text)).toBeNaN()
  })
})
