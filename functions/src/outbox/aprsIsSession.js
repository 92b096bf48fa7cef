import { createLineDecoder, encodeLogin, parseLoginResponse } from '@widepath/aprs'
import { createCodedError } from '@widepath/domain'
import { connect } from 'node:net'
import { finished } from 'node:stream/promises'

// Covers connect, login and close, and is well below the duration of the sender lock.
const SESSION_TIMEOUT_MS = 20_000

function waitForLoginResponse(socket, closed) {
  const decoder = createLineDecoder()
  return new Promise((resolve, reject) => {
    socket.on('data', chunk => {
      const response = decoder.decodeChunk(chunk).map(parseLoginResponse).find(Boolean)
      if (response) resolve(response)
    })
    closed.then(() => reject(new Error('APRS-IS closed the connection before its login response')), reject)
  })
}

/**
 * Connects to APRS-IS and resolves once the login is verified. An unverified login, whose packets APRS-IS would drop
 * silently, rejects with the code `loginRefused`.
 *
 * APRS-IS confirms no packet, so `sendLines` ends the connection and resolves only after an orderly close.
 */
export async function openAprsIsSession({ host, port }, login) {
  const socket = connect({ host, port, noDelay: true })
  const timer = setTimeout(
    () => socket.destroy(new Error(`APRS-IS session exceeded ${SESSION_TIMEOUT_MS} ms`)),
    SESSION_TIMEOUT_MS
  )
  const closed = finished(socket).finally(() => clearTimeout(timer))

  socket.write(`${encodeLogin(login)}\r\n`)
  const { isVerified } = await waitForLoginResponse(socket, closed)
  if (!isVerified) {
    socket.destroy()
    throw createCodedError('loginRefused', `APRS-IS did not verify the login of ${login.stationId}`)
  }

  return {
    async sendLines(lines) {
      if (!socket.writable) throw new Error('APRS-IS closed the connection before the transmission')
      socket.end(lines.map(line => `${line}\r\n`).join(''))
      await closed
    },
    destroy: () => socket.destroy()
  }
}
