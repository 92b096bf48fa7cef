import { doc, getDoc } from 'firebase/firestore'

import { createAdminFirestore, createClientApp, createIsolatedProjectId, getAdminFirestore } from '../support/backend'

describe('an isolated project', () => {
  it('keeps its documents out of the project of the functions', async () => {
    await createAdminFirestore().doc('stations/Q1ISO').set({ comment: 'Isolated' })

    const snapshot = await getAdminFirestore().doc('stations/Q1ISO').get()

    expect(snapshot.exists).toBe(false)
  })

  it('shares its documents between the Admin SDK and the client SDK', async () => {
    const projectId = createIsolatedProjectId()
    await createAdminFirestore(projectId).doc('stations/Q1ISO').set({ comment: 'Isolated' })

    const snapshot = await getDoc(doc(createClientApp({ projectId }).firestore, 'stations/Q1ISO'))

    expect(snapshot.data()).toEqual({ comment: 'Isolated' })
  })

  it('enforces the security rules', async () => {
    const { firestore } = createClientApp({ projectId: createIsolatedProjectId() })

    await expect(getDoc(doc(firestore, 'entitlements/Q1ISO'))).rejects.toMatchObject({ code: 'permission-denied' })
  })
})
