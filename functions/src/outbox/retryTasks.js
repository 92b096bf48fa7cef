import { formatStationId } from '@widepath/aprs'
import { getFunctions } from 'firebase-admin/functions'
import { createHash } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'

const DISPATCH_DEADLINE_SECONDS = 300

/** Enqueues one `retryOutbox` task per sender and `dueAt`, however often it is called. */
export async function scheduleDrain(sender, dueAt) {
  // Cloud Tasks slows down when task ids are sequential.
  const id = createHash('sha256')
    .update(`${formatStationId(sender)}@${dueAt}`)
    .digest('hex')
  try {
    await getFunctions()
      .taskQueue('retryOutbox')
      .enqueue(
        { sender, dueAt },
        { id, scheduleTime: new Date(dueAt), dispatchDeadlineSeconds: DISPATCH_DEADLINE_SECONDS }
      )
  } catch (error) {
    if (error.code !== 'functions/task-already-exists') throw error
  }
}

/** Delays a task that was dispatched early: it could not enqueue its own id again. */
export async function waitUntilDue(dueAt) {
  while (Date.now() < dueAt) await sleep(dueAt - Date.now())
}
