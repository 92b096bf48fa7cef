import { Socket } from 'node:net'

const NODE_ONLY_GLOBAL_NAMES = ['Buffer', 'TextDecoder', 'crypto', 'structuredClone']
const NODE_ONLY_INTL_NAMES = ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']

/** Gives the test file the globals of Hermes instead of those of Node. */
export function mockHermesGlobals() {
  NODE_ONLY_GLOBAL_NAMES.forEach(name => delete globalThis[name])
  NODE_ONLY_INTL_NAMES.forEach(name => delete Intl[name])
  globalThis.HermesInternal = { enablePromiseRejectionTracker() {} }
  globalThis.navigator = { product: 'ReactNative' }
  globalThis.self = globalThis
}

/** Replaces React Native's HTTP clients with mocks that record each URL and never respond, and blocks Node's sockets. */
export function mockNetwork() {
  const requestedUrls = []

  globalThis.fetch = url => {
    requestedUrls.push(url)
    return new Promise(() => {})
  }
  globalThis.XMLHttpRequest = class {
    open(_method, url) {
      requestedUrls.push(url)
    }
    setRequestHeader() {}
    send() {}
    abort() {}
  }
  const connectSocket = jest.spyOn(Socket.prototype, 'connect').mockReturnThis()

  return { requestedUrls, connectSocket }
}
