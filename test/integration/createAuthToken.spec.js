import { computePasscode } from '@widepath/aprs'
import { DAY_MS } from '@widepath/domain'
import { signInWithCustomToken } from 'firebase/auth'
import { httpsCallable } from 'firebase/functions'

import { buildFakePurchaseReceipt } from '../../dev/fakes/purchaseReceipts.js'
import { createClientApp } from '../support/backend/index.js'

const OPERATOR = { callsign: 'Q4AUT', passcode: computePasscode('Q4AUT') }

/** Returns the claims of a refreshed ID token, which is what the security rules see for the rest of a session. */
async function fetchClaims(credentials) {
  const { auth, functions } = createClientApp()
  const { data } = await httpsCallable(functions, 'createAuthToken')(credentials)
  const { user } = await signInWithCustomToken(auth, data.token)
  return (await user.getIdTokenResult(true)).claims
}

describe('createAuthToken', () => {
  it('identifies an operator by the normalized callsign', async () => {
    expect(await fetchClaims({ callsign: ' q1ıab', passcode: 10642 })).toMatchObject({ sub: 'Q1IAB', isOperator: true })
  })

  it.each([null, {}, { callsign: 'Q1\nAB', passcode: 1 }, { callsign: 'Q1IAB', passcode: 'abc' }])(
    'refuses the malformed credentials %j',
    async credentials => {
      await expect(fetchClaims(credentials)).rejects.toMatchObject({ code: 'functions/invalid-argument' })
    }
  )

  it.each([10643, null])('refuses the passcode %j', async passcode => {
    await expect(fetchClaims({ callsign: 'Q1IAB', passcode })).rejects.toMatchObject({
      code: 'functions/permission-denied',
      details: { reason: 'invalidPasscode' }
    })
  })

  it('gives a subscriber without a callsign premium but not the operator role', async () => {
    const expiresAt = Date.now() + DAY_MS

    const claims = await fetchClaims({ purchaseReceipt: buildFakePurchaseReceipt({ expiresAt }) })

    expect(claims).toMatchObject({ isOperator: false, premiumExpiresAt: expiresAt })
  })

  it('limits the premium claim to 7 days', async () => {
    const claims = await fetchClaims({ ...OPERATOR, purchaseReceipt: buildFakePurchaseReceipt({ plan: 'yearly' }) })

    expect((claims.premiumExpiresAt - Date.now()) / DAY_MS).toBeCloseTo(7)
  })

  it('gives no premium to someone who signs in with the callsign of a subscriber', async () => {
    await fetchClaims({ ...OPERATOR, purchaseReceipt: buildFakePurchaseReceipt() })

    expect(await fetchClaims(OPERATOR)).not.toHaveProperty('premiumExpiresAt')
  })

  it('ignores claims in the request', async () => {
    expect(await fetchClaims({ ...OPERATOR, premiumExpiresAt: 9e12 })).not.toHaveProperty('premiumExpiresAt')
  })
})
