import { SECOND_MS } from '@widepath/domain'

/** Latin-1 maps each byte to one character, so lines that are not valid UTF-8 keep their bytes. */
function splitPacketLines(captureBytes) {
  return captureBytes
    .toString('latin1')
    .split(/\r?\n/)
    .filter(line => line !== '' && !line.startsWith('#'))
    .map(line => Buffer.from(line, 'latin1'))
}

/** Transmits each packet line of an APRS-IS capture once. */
export function startReplayFeed(simulator, { captureBytes, linesPerSecond }) {
  const pendingLines = splitPacketLines(captureBytes)
  const timer = setInterval(() => {
    simulator.injectLines(pendingLines.splice(0, linesPerSecond))
    if (pendingLines.length === 0) clearInterval(timer)
  }, SECOND_MS)
  return { stop: () => clearInterval(timer) }
}
