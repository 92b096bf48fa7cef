import { encodePacket } from '@widepath/aprs'

import { LOCAL_DIGIPEATER_ID, LOCAL_GATEWAY_ID } from '../networkIds.js'

const FIRST_WIDE_ALIAS_PATTERN = /^([^,:]+),(WIDE\d)-([1-7])(?=[,:])/

/** Returns `line` as the local digipeater repeats it, or null when its path does not start with a WIDEn-N alias. */
export function digipeatLine(line) {
  const match = FIRST_WIDE_ALIAS_PATTERN.exec(line)
  if (!match) return null
  const [matchedText, addresses, alias, hopCount] = match
  const remainingAlias = hopCount === '1' ? '' : `,${alias}-${hopCount - 1}`
  return `${addresses},${LOCAL_DIGIPEATER_ID}*${remainingAlias}${line.slice(matchedText.length)}`
}

/** Encodes a packet of an internet station as the third-party packet that the local gateway transmits. */
export function encodeThirdPartyPacket({ source, destination, payload }) {
  const innerLine = encodePacket({ source, destination, path: ['TCPIP', `${LOCAL_GATEWAY_ID}*`], payload })
  return encodePacket({ source: LOCAL_GATEWAY_ID, destination, path: [], payload: `}${innerLine}` })
}
