// Loads the real react-native-tcp-socket on a native module that is implemented with Node's sockets.
// The module follows the library's Android implementation, including its faults.
const { connect } = require('node:net')
const { DeviceEventEmitter, NativeModules } = require('react-native')

const socketsById = new Map()

function emitEvent(name, event) {
  process.nextTick(() => DeviceEventEmitter.emit(name, event))
}

function connectSocket(id, host, port) {
  const socket = connect({ host, port, allowHalfOpen: true })
  let hasConnected = false
  socketsById.set(id, socket)
  socket.on('connect', () => {
    hasConnected = true
    emitEvent('connect', { id, connection: {} })
  })
  socket.on('data', chunk => emitEvent('data', { id, data: chunk.toString('base64') }))
  socket.on('end', () => emitEvent('end', { id }))
  socket.on('error', ({ code }) => {
    // Android discards read errors.
    if (hasConnected) return
    emitEvent('error', { id, error: code === 'ECONNREFUSED' ? 'ECONNREFUSED (Connection refused)' : code })
  })
}

function writeToSocket(id, base64Data, msgId) {
  if (!socketsById.has(id)) throw new Error(`No socket with id ${id}`)
  socketsById.get(id).write(base64Data, 'base64', error => {
    emitEvent('written', { id, msgId, err: error?.message })
    if (error) emitEvent('error', { id, error: error.message })
  })
}

function destroySocket(id) {
  if (!socketsById.has(id)) return
  socketsById.get(id).destroy()
  socketsById.delete(id)
  emitEvent('close', { id, hadError: false })
}

NativeModules.TcpSockets = {
  connect: jest.fn(connectSocket),
  write: jest.fn(writeToSocket),
  end: destroySocket,
  destroy: destroySocket,
  addListener: () => {},
  removeListeners: () => {}
}

module.exports = jest.requireActual('react-native-tcp-socket')
