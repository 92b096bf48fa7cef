// Control characters, and the direction overrides with which a packet could disguise its text.
// eslint-disable-next-line no-control-regex
const UNPRINTABLE_CHARACTER_PATTERN = /[\u0000-\u001f\u007f-\u009f\u2028-\u202e\u2066-\u2069]/g

/** Shows unprintable characters, which Mic-E positions contain, in Dire Wolf's notation: `<0x1c>`. */
export function escapeUnprintableCharacters(line) {
  return line.replace(
    UNPRINTABLE_CHARACTER_PATTERN,
    character => `<0x${character.charCodeAt(0).toString(16).padStart(2, '0')}>`
  )
}

function formatLogLine({ loggedAt, direction, line }) {
  return `${new Date(loggedAt).toISOString()} ${direction === 'in' ? 'RX' : 'TX'} ${escapeUnprintableCharacters(line)}`
}

/** Formats `entries`, which are newest first, as a chronological log with one packet a line. */
export function formatPacketLog(entries) {
  return entries.map(formatLogLine).reverse().join('\n')
}
