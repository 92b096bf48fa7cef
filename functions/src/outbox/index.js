import { onDocumentCreated } from 'firebase-functions/firestore'
import { onSchedule } from 'firebase-functions/scheduler'
import { onTaskDispatched } from 'firebase-functions/tasks'

import { drainOverdueSenders, drainSender } from './drainSender.js'
import { waitUntilDue } from './retryTasks.js'

export { applyAcks } from './applyAcks.js'

const TIMEOUT_SECONDS = 300

export function createOutboxFunctions(settings) {
  return {
    drainOutbox: onDocumentCreated({ document: 'outbox/{itemId}', timeoutSeconds: TIMEOUT_SECONDS }, async event => {
      const item = event.data?.data()
      if (item) await drainSender({ callsign: item.callsign, ssid: item.ssid }, settings)
    }),

    retryOutbox: onTaskDispatched({ timeoutSeconds: TIMEOUT_SECONDS }, async ({ data: { sender, dueAt } }) => {
      await waitUntilDue(dueAt)
      await drainSender(sender, settings)
    }),

    superviseOutbox: onSchedule({ schedule: 'every 1 minutes', timeoutSeconds: TIMEOUT_SECONDS }, () =>
      drainOverdueSenders(settings)
    )
  }
}
