/** Returns a function that calls `runJob` if it is due: first at `firstDueAt`, then `intervalMs` after each run. */
export function createPeriodicJob(runJob, { intervalMs, firstDueAt = Date.now() + intervalMs }) {
  let dueAt = firstDueAt
  return async function runIfDue() {
    if (Date.now() < dueAt) return
    dueAt = Date.now() + intervalMs
    await runJob()
  }
}
