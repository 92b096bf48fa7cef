import { DAY_MS } from '@widepath/domain'

import { createFakeAuth } from '../../dev/fakes/auth.js'
import { buildFakePurchaseReceipt, UNVERIFIABLE_PURCHASE_RECEIPT } from '../../dev/fakes/purchaseReceipts.js'
import { createAuth } from '../../src/services/firebase/auth.js'
import { createClientApp } from '../support/backend/index.js'
import { waitUntil } from '../support/waitUntil.js'

const OPERATOR = { callsign: 'Q1IAB', passcode: 10642, purchaseReceipt: null }
const LISTENER = { callsign: null, passcode: null }
const FORGED_RECEIPT = { store: 'appStore', token: 'forged' }
const EXPIRED_RECEIPT = buildFakePurchaseReceipt({ expiresAt: 1 })

describe.each([
  ['fake auth', createFakeAuth],
  ['Firebase auth', () => createAuth(createClientApp())]
])('%s', (_name, createService) => {
  it('reports each change of user', async () => {
    const auth = createService()
    const userIds = []
    auth.subscribeToUserId(userId => userIds.push(userId))

    await auth.signIn(OPERATOR)
    await auth.signOut()
    await waitUntil(() => userIds.length === 3)

    expect(userIds).toEqual([null, 'Q1IAB', null])
  })

  it('rejects a wrong passcode with permissionDenied', async () => {
    await expect(createService().signIn({ ...OPERATOR, passcode: 1 })).rejects.toMatchObject({
      code: 'permissionDenied'
    })
  })

  it('returns the entitlement and the claim of a verified receipt', async () => {
    const expiresAt = Date.now() + DAY_MS
    const purchaseReceipt = buildFakePurchaseReceipt({ plan: 'monthly', expiresAt })

    expect(await createService().signIn({ ...OPERATOR, purchaseReceipt })).toEqual({
      userId: 'Q1IAB',
      receiptStatus: 'verified',
      entitlement: { plan: 'monthly', expiresAt },
      premiumExpiresAt: expiresAt
    })
  })

  describe.each([
    ['a forged receipt', FORGED_RECEIPT, 'refused', 'permissionDenied'],
    ['an expired receipt', EXPIRED_RECEIPT, 'refused', 'permissionDenied'],
    ['an unreachable store', UNVERIFIABLE_PURCHASE_RECEIPT, 'unverifiable', 'unavailable']
  ])('with %s', (_description, purchaseReceipt, receiptStatus, code) => {
    it('signs an operator in without premium', async () => {
      expect(await createService().signIn({ ...OPERATOR, purchaseReceipt })).toEqual({
        userId: 'Q1IAB',
        receiptStatus,
        entitlement: null,
        premiumExpiresAt: null
      })
    })

    it(`rejects a user without a callsign with ${code}`, async () => {
      await expect(createService().signIn({ ...LISTENER, purchaseReceipt })).rejects.toMatchObject({ code })
    })
  })
})
