import { parseFeedOptions } from './parseFeedOptions.js'

it('selects no feed by default', () => {
  expect(parseFeedOptions([], {})).toEqual({ replay: null, upstream: null })
})

it('reads the capture path and the rate', () => {
  const { replay } = parseFeedOptions(['--replay', 'feed.txt', '--rate', '50'], {})

  expect(replay).toEqual({ capturePath: 'feed.txt', linesPerSecond: 50 })
})

it('refuses a rate of 0', () => {
  expect(() => parseFeedOptions(['--replay', 'feed.txt', '--rate', '0'], {})).toThrow('--rate must be a positive')
})

it('reads the callsign, address and filter of an upstream server', () => {
  const { upstream } = parseFeedOptions([], { WIDEPATH_APRS_IS: 'q1abc@127.0.0.1:14580 r/47/8/200 p/Q' })

  expect(upstream).toEqual({ loginCallsign: 'Q1ABC', host: '127.0.0.1', port: 14580, filter: 'r/47/8/200 p/Q' })
})

it('refuses an upstream server without a callsign', () => {
  expect(() => parseFeedOptions([], { WIDEPATH_APRS_IS: '127.0.0.1:14580' })).toThrow('CALLSIGN@host:port')
})
