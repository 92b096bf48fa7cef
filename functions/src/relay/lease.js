import { randomUUID } from 'node:crypto'

export class LeaseLostError extends Error {}

export function isLeaseActive({ validUntilAt = 0 }) {
  return validUntilAt > Date.now()
}

/**
 * One relay's handle on the lease document. Every commit updates that document with its version as a precondition,
 * so a relay that has lost the lease cannot write, regardless of its clock.
 */
export function createLease(database, { relayId, leaseDurationMs }) {
  let state

  async function fetchState() {
    state = await database.fetchLease()
    return state
  }

  async function tryUpdate(leaseFields, writes = []) {
    const version = await database.commitWithLease(writes, { leaseFields, version: state.version })
    if (version) state = { ...state, ...leaseFields, version }
    return version !== null
  }

  function buildRenewal() {
    return { validUntilAt: Date.now() + leaseDurationMs, duplicateKeys: null }
  }

  /** Commits `writes` exactly once and renews the lease. Rejects with LeaseLostError if another relay holds it. */
  async function commitWrites(writes, leaseFields) {
    const commitId = randomUUID()
    while (!(await tryUpdate({ ...buildRenewal(), commitId, ...leaseFields }, writes))) {
      await fetchState()
      // The conflict was with an earlier attempt of this commit, whose response was lost.
      if (state.commitId === commitId) return
      if (state.ownerId !== relayId) throw new LeaseLostError(`Lease has ownerId ${state.ownerId}, expected ${relayId}`)
    }
  }

  return {
    getState: () => state,
    fetchState,
    commitWrites,
    tryAcquire: feedStartedAt => tryUpdate({ ...buildRenewal(), ownerId: relayId, feedStartedAt }),
    // Unconditional, because a conditional update would always conflict with an owner that commits continuously.
    requestHandover: predecessorId => database.updateLease({ handover: { predecessorId, successorId: relayId } }),
    isHandoverRequested: () => state.handover?.predecessorId === state.ownerId,
    transferToSuccessor: duplicateKeys => commitWrites([], { ownerId: state.handover.successorId, duplicateKeys })
  }
}
