import { DAY_MS } from '@widepath/domain'
import { setLogLevel } from 'firebase/firestore'

import { createAdminFirestore, createClientApp, createIsolatedProjectId } from '../support/backend/index.js'

/** Creates an empty project with the security rules, its Admin SDK handle and a client for each kind of user. */
export function createRulesProject() {
  // The SDK logs a warning for each denied write.
  setLogLevel('silent')
  const projectId = createIsolatedProjectId()
  const createClient = mockUserToken => createClientApp({ projectId, mockUserToken }).firestore

  return {
    adminFirestore: createAdminFirestore(projectId),
    clients: {
      signedOut: createClient(),
      operator: createClient({ sub: 'Q1ABC', isOperator: true }),
      otherOperator: createClient({ sub: 'Q1AB', isOperator: true }),
      callsignWithoutRole: createClient({ sub: 'Q1ABC' }),
      subscriber: createClient({ sub: 'subscriber-1', isOperator: false, premiumExpiresAt: Date.now() + DAY_MS }),
      formerSubscriber: createClient({ sub: 'subscriber-2', isOperator: false, premiumExpiresAt: Date.now() - 1 })
    }
  }
}

/** Resolves with 'allowed' or 'denied'. Any other failure of `request` rejects. */
export async function getAccess(request) {
  try {
    await request
    return 'allowed'
  } catch (error) {
    if (error.code === 'permission-denied') return 'denied'
    throw error
  }
}
