import { createCodedError, createSerialQueue } from '@widepath/domain'

const createLinkLostError = () => createCodedError('linkLost', 'The TNC link is not open')

function createLink(openConnection, config, listener) {
  const pendingWriteRejecters = new Set()
  const enqueueWrite = createSerialQueue()
  let status = 'connecting'

  const connection = openConnection(config, {
    onOpen() {
      if (status !== 'connecting') return
      status = 'open'
      listener.onOpen()
    },
    onData(bytes) {
      if (status === 'open') listener.onData(bytes)
    },
    onClose(error) {
      if (status === 'closed') return
      close()
      listener.onClose(error)
    }
  })

  function close() {
    if (status === 'closed') return
    status = 'closed'
    // A native write that is in progress when the link closes may never settle.
    pendingWriteRejecters.forEach(reject => reject(createLinkLostError()))
    connection.close()
  }

  function writeIfOpen(bytes) {
    if (status !== 'open') throw createLinkLostError()
    return connection.write(bytes)
  }

  function write(bytes) {
    return new Promise((resolve, reject) => {
      pendingWriteRejecters.add(reject)
      enqueueWrite(() => writeIfOpen(bytes))
        .then(resolve, reject)
        .finally(() => pendingWriteRejecters.delete(reject))
    })
  }

  return { isOpen: () => status === 'open', write, close }
}

/**
 * Builds a byte-stream transport with one link at a time from `openConnection(config, listener)`, which returns
 * `{ write(bytes), close() }` and reports its events asynchronously.
 *
 * `connect(config, { onOpen, onData, onClose })` returns the function that closes the link. `onClose(error)` is
 * called at most once, and no event follows it or that function. Writes run one after another.
 */
export function createTransport(openConnection) {
  let link = null

  function connect(config, listener) {
    link = createLink(openConnection, config, listener)
    return link.close
  }

  async function write(bytes) {
    if (!link?.isOpen()) throw createLinkLostError()
    await link.write(bytes)
  }

  return { connect, write }
}
