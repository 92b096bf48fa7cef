import { startReplayFeed } from './startReplayFeed.js'

beforeEach(() => jest.useFakeTimers())

afterEach(() => jest.useRealTimers())

function replayForOneSecond(captureBytes, linesPerSecond = 100) {
  const injectedLines = []
  startReplayFeed({ injectLines: lines => injectedLines.push(...lines) }, { captureBytes, linesPerSecond })
  jest.advanceTimersByTime(1000)
  return injectedLines
}

it('keeps bytes that are not valid UTF-8', () => {
  expect(replayForOneSecond(Buffer.from([0x54, 0xfc, 0x72, 0x0d, 0x0a]))).toEqual([Buffer.from([0x54, 0xfc, 0x72])])
})

it('skips server comments and empty lines', () => {
  const injectedLines = replayForOneSecond(Buffer.from('# banner\n\nQ1ABC>APRS:>hello\n'))

  expect(injectedLines.map(String)).toEqual(['Q1ABC>APRS:>hello'])
})

it('injects linesPerSecond lines in one second', () => {
  const injectedLines = replayForOneSecond(Buffer.from('first\nsecond\nthird\n'), 2)

  expect(injectedLines.map(String)).toEqual(['first', 'second'])
})
