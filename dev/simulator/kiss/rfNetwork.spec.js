import { digipeatLine } from './rfNetwork.js'

it.each([
  ['Q1ABC>APRS,WIDE1-1,WIDE2-1:>hello', 'Q1ABC>APRS,QN6DBL-3*,WIDE2-1:>hello'],
  ['Q1ABC>APRS,WIDE2-2:>hello', 'Q1ABC>APRS,QN6DBL-3*,WIDE2-1:>hello'],
  ['Q1ABC>APRS,WIDE2-1:>hello', 'Q1ABC>APRS,QN6DBL-3*:>hello']
])('digipeats %s', (line, expectedLine) => {
  expect(digipeatLine(line)).toBe(expectedLine)
})

it.each(['Q1ABC>APRS:>hello,WIDE1-1,', 'Q1ABC>APRS,ARISS:>hello'])('does not digipeat %s', line => {
  expect(digipeatLine(line)).toBeNull()
})
