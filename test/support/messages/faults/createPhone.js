import { createCodedError } from '@widepath/domain'

import { createFakeAuth } from '../../../../dev/fakes/auth'
import { createFakeStatusSource } from '../../../../dev/fakes/device/statusSource'
import { createFakeStorage } from '../../../../dev/fakes/device/storage'
import { createFakeTncTransports } from '../../../../dev/fakes/tnc'
import { stopEffects } from '../../../../src/store/runtime'
import { createTestStore } from '../../createTestStore'

const LOST_RESPONSE_PROBABILITY = 0.05
const OFFLINE_ERROR = createCodedError('unavailable', 'The phone is offline')

/** A phone whose app can be killed between two storage writes, and whose internet and TNC links can drop. */
export function createPhone({ random, network }) {
  const auth = createFakeAuth()
  const connectivity = createFakeStatusSource(true)
  const failListenerCallbacks = new Set()
  let storedValueByKey = new Map()
  let isOnline = true
  let isTncReachable = true
  let app

  function restrictToOnline(subscribe) {
    return (filter, { onChange, onError }) => {
      const handleChange = snapshot => failListenerCallbacks.has(failListener) && onChange(snapshot)
      const unsubscribe = subscribe(filter, { onChange: handleChange, onError })
      function closeListener() {
        failListenerCallbacks.delete(failListener)
        unsubscribe()
      }
      function failListener() {
        closeListener()
        onError(OFFLINE_ERROR)
      }
      if (isOnline) failListenerCallbacks.add(failListener)
      else failListener()
      return closeListener
    }
  }

  function createOutbox(appProcess) {
    const sendRequest = request => async argument => {
      if (!isOnline || appProcess.isKilled) throw OFFLINE_ERROR
      await request(argument)
      if (random.isChosen(LOST_RESPONSE_PROBABILITY)) throw OFFLINE_ERROR
    }
    return {
      submitItem: sendRequest(network.outbox.submitItem),
      withdrawItem: sendRequest(network.outbox.withdrawItem),
      subscribeToDelivery: restrictToOnline(network.outbox.subscribeToDelivery)
    }
  }

  function createStorage(appProcess) {
    const storage = createFakeStorage(storedValueByKey)
    storedValueByKey = storage.valueByKey
    async function setItem(key, value) {
      if (appProcess.remainingWriteCount-- === 0) appProcess.isKilled = true
      if (!appProcess.isKilled) await storage.setItem(key, value)
    }
    return { ...storage, setItem }
  }

  function createTnc(appProcess) {
    const tnc = createFakeTncTransports()
    const { write } = tnc.tcp
    tnc.connectErrorCode = isTncReachable ? null : 'connectionRefused'
    tnc.tcp.write = async bytes => {
      await write(bytes)
      if (!appProcess.isKilled) network.sendFromUser(tnc.transmittedLines.pop(), 'rf')
    }
    return tnc
  }

  const inbox = {
    subscribeToMessages: restrictToOnline(network.inbox.subscribeToMessages),
    subscribeToAcks: restrictToOnline(network.inbox.subscribeToAcks)
  }

  return {
    getStore: () => app.store,
    receiveRfLine: line => app.services.tnc.receiveLine(line),

    /** From then on nothing that the app does has an effect outside it. */
    killAfterWrites(writeCount) {
      app.appProcess.remainingWriteCount = writeCount
    },
    /** Kills the running app, if there is one, and starts it from what it has stored. */
    async launchApp() {
      if (app) {
        app.appProcess.isKilled = true
        app.store.dispatch(stopEffects())
      }
      const appProcess = { isKilled: false, remainingWriteCount: Infinity }
      const services = {
        outbox: createOutbox(appProcess),
        storage: createStorage(appProcess),
        tnc: createTnc(appProcess)
      }
      app = {
        appProcess,
        ...(await createTestStore({ services: { ...services, auth, inbox, network: connectivity } }))
      }
    },
    toggleInternet() {
      isOnline = !isOnline
      auth.setReachable(isOnline)
      connectivity.setValue(isOnline)
      if (!isOnline) failListenerCallbacks.forEach(failListener => failListener())
    },
    toggleTnc() {
      isTncReachable = !isTncReachable
      app.services.tnc.connectErrorCode = isTncReachable ? null : 'connectionRefused'
      if (!isTncReachable) app.services.tnc.dropLink()
    },
    restoreLinks() {
      if (!isOnline) this.toggleInternet()
      if (!isTncReachable) this.toggleTnc()
    }
  }
}
