import { mapInspector } from '../../preview/map'

const POLL_INTERVAL_MS = 40
const CONDITION_TIMEOUT_MS = 60_000
const UNCHANGED_POLL_COUNT = 6
// A spinner changes the document forever.
const MAX_ANIMATION_POLL_COUNT = 25

function waitForNextPoll() {
  return new Promise(resolve => setTimeout(() => requestAnimationFrame(resolve), POLL_INTERVAL_MS))
}

/** Resolves once `isConditionMet` returns a truthy value. */
export async function waitUntil(isConditionMet) {
  const timeoutSignal = AbortSignal.timeout(CONDITION_TIMEOUT_MS)
  while (!isConditionMet()) {
    if (timeoutSignal.aborted) throw new Error(`Condition not met within ${CONDITION_TIMEOUT_MS} ms: ${isConditionMet}`)
    await waitForNextPoll()
  }
}

/** Resolves once the visible maps are drawn and the document has stopped changing. */
export async function waitUntilIdle() {
  let unchangedPollCount = 0
  const observer = new MutationObserver(() => (unchangedPollCount = 0))
  observer.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true })

  for (let pollIndex = 0; pollIndex < MAX_ANIMATION_POLL_COUNT; pollIndex++) {
    if (unchangedPollCount >= UNCHANGED_POLL_COUNT) break
    unchangedPollCount = mapInspector.isIdle() ? unchangedPollCount + 1 : 0
    await waitForNextPoll()
    await waitUntil(mapInspector.isIdle)
  }
  observer.disconnect()
}
