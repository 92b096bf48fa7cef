import { createKissDecoder, decodeAx25Frame, encodeAx25Frame, encodeKissFrame } from '@widepath/aprs'

import { selectMonitorEntries } from '../../../src/store/tnc'

export const encodeLine = line => encodeKissFrame(encodeAx25Frame(line))

export const decodeLines = chunks => createKissDecoder().decodeChunk(Buffer.concat(chunks)).map(decodeAx25Frame)

/** Returns the lines that the store has received from its TNC, oldest first. */
export function getReceivedLines(store) {
  const entries = selectMonitorEntries(store.getState()).filter(({ direction }) => direction === 'in')
  return entries.map(({ line }) => line).reverse()
}
