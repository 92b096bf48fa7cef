import { X509Certificate } from 'node:crypto'

import { createAppStoreVerifier } from './appStoreVerifier.js'
import { createPurchaseVerifiers } from './purchaseVerifiers.js'
import { createSigningChain } from '../../../test/support/billing/createSigningChain.js'

const TRANSACTION = {
  originalTransactionId: '2000000123',
  bundleId: 'app.widepath',
  productId: 'app.widepath.premium.yearly',
  environment: 'Production',
  signedDate: Date.parse('2026-03-01'),
  expiresDate: 1_803_859_200_000
}

async function createTrustedChain(chainOverrides) {
  const { rootDer, signTransaction } = await createSigningChain(chainOverrides)
  const verifyToken = createAppStoreVerifier({ rootFingerprint: new X509Certificate(rootDer).fingerprint256 })
  return { signTransaction, verifyToken }
}

async function verifyTransaction(transactionOverrides, chainOverrides) {
  const { signTransaction, verifyToken } = await createTrustedChain(chainOverrides)
  return verifyToken(await signTransaction({ ...TRANSACTION, ...transactionOverrides }))
}

describe('App Store verifier', () => {
  it('returns the subscription of a validly signed transaction', async () => {
    await expect(verifyTransaction()).resolves.toEqual({
      subscriptionId: '2000000123',
      productId: 'app.widepath.premium.yearly',
      expiresAt: 1_803_859_200_000,
      isTestPurchase: false
    })
  })

  it('accepts a sandbox transaction as a test purchase', async () => {
    await expect(verifyTransaction({ environment: 'Sandbox' })).resolves.toMatchObject({ isTestPurchase: true })
  })

  it('accepts a signing certificate that expired after the transaction was signed', async () => {
    const verification = verifyTransaction({}, { signer: { notAfter: '2026-03-02' } })

    await expect(verification).resolves.toMatchObject({ subscriptionId: '2000000123' })
  })

  it.each([
    ['of another app', { bundleId: 'app.other' }, 'wrongApplication'],
    ['from the Xcode environment', { environment: 'Xcode' }, 'wrongEnvironment'],
    ['that was refunded', { revocationDate: Date.parse('2026-04-01') }, 'revoked'],
    ['without a signing date', { signedDate: undefined }, 'untrustedCertificate']
  ])('refuses a transaction %s', async (_description, overrides, reason) => {
    await expect(verifyTransaction(overrides)).rejects.toMatchObject({ code: 'permission-denied', details: { reason } })
  })

  it.each([
    ['signer lacks the App Store marker', { signer: { markerOid: null } }],
    ['signer has a developer marker', { signer: { markerOid: '1.2.840.113635.100.6.1.2' } }],
    ['signer was not signed by the intermediate', { signer: { isSelfSigned: true } }],
    ['signer expired before signing', { signer: { notAfter: '2026-02-01' } }],
    ['intermediate lacks its marker', { intermediate: { markerOid: null } }],
    ['intermediate was not signed by the root', { intermediate: { isSelfSigned: true } }],
    ['intermediate is not a certificate authority', { intermediate: { isAuthority: false } }]
  ])('refuses a chain whose %s', async (_description, chainOverrides) => {
    await expect(verifyTransaction({}, chainOverrides)).rejects.toThrow('untrustedCertificate')
  })

  it('refuses a generated root with the production configuration', async () => {
    const { signTransaction } = await createSigningChain()

    const verification = createPurchaseVerifiers().appStore(await signTransaction(TRANSACTION))

    await expect(verification).rejects.toThrow('untrustedCertificate')
  })

  it('refuses a payload that was changed after signing', async () => {
    const { signTransaction, verifyToken } = await createTrustedChain()
    const [header, , signature] = (await signTransaction(TRANSACTION)).split('.')
    const payload = Buffer.from(JSON.stringify({ ...TRANSACTION, expiresDate: 4e12 })).toString('base64url')

    await expect(verifyToken(`${header}.${payload}.${signature}`)).rejects.toThrow('invalidSignature')
  })

  it.each([
    ['plain text', 'premium'],
    ['the algorithm "none"', 'eyJhbGciOiJub25lIn0.e30.'],
    ['no certificate chain', 'eyJhbGciOiJFUzI1NiJ9.e30.AAAA']
  ])('refuses a token with %s', async (_description, token) => {
    const { verifyToken } = await createTrustedChain()

    await expect(verifyToken(token)).rejects.toThrow('invalidSignature')
  })
})
