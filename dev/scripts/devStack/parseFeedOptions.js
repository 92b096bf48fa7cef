import { parseArgs } from 'node:util'

const COMMAND_OPTIONS = { replay: { type: 'string' }, rate: { type: 'string', default: '150' } }
const UPSTREAM_PATTERN = /^([A-Z0-9-]{3,9})@([\w.-]+):(\d{1,5})(?: +(.+))?$/i

function parseUpstream(text) {
  const match = UPSTREAM_PATTERN.exec(text.trim())
  if (!match) throw new Error(`WIDEPATH_APRS_IS must be "CALLSIGN@host:port [filter]", received "${text}".`)
  const [, callsign, host, port, filter = ''] = match
  return { loginCallsign: callsign.toUpperCase(), host, port: Number(port), filter }
}

function parseReplay({ replay, rate }) {
  if (!/^[1-9]\d*$/.test(rate)) throw new Error(`--rate must be a positive integer, received "${rate}".`)
  return { capturePath: replay, linesPerSecond: Number(rate) }
}

/** Returns the feeds that replace the simulated stations: `{ replay, upstream }`, each null unless requested. */
export function parseFeedOptions(commandArguments, { WIDEPATH_APRS_IS }) {
  const { values } = parseArgs({ args: commandArguments, options: COMMAND_OPTIONS })
  return {
    replay: values.replay ? parseReplay(values) : null,
    upstream: WIDEPATH_APRS_IS ? parseUpstream(WIDEPATH_APRS_IS) : null
  }
}
