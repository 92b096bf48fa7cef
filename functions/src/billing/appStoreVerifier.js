import { APPLICATION_ID } from '@widepath/domain'
import { compactVerify } from 'jose'
import { X509Certificate } from 'node:crypto'

import { createRefusalError } from './billingErrors.js'
import { readExtensionIds } from './certificateExtensions.js'

// Apple's root also anchors certificates whose keys developers hold. These extensions identify the App Store's own.
const SIGNER_MARKER_ID = '2a864886f76364060b01' // 1.2.840.113635.100.6.11.1
const INTERMEDIATE_MARKER_ID = '2a864886f76364060201' // 1.2.840.113635.100.6.2.1
const CHAIN_LENGTH = 3

// App Review and TestFlight run the release build against the sandbox.
const ACCEPTED_ENVIRONMENTS = ['Production', 'Sandbox']

function parseCertificate(base64Der) {
  return new X509Certificate(Buffer.from(base64Der, 'base64'))
}

function getSignerKey(header) {
  return parseCertificate(header.x5c[0]).publicKey
}

async function verifySignature(signedTransaction) {
  try {
    const { payload, protectedHeader } = await compactVerify(signedTransaction, getSignerKey, { algorithms: ['ES256'] })
    return { transaction: JSON.parse(Buffer.from(payload)), chain: protectedHeader.x5c.map(parseCertificate) }
  } catch {
    throw createRefusalError('invalidSignature')
  }
}

function isIssuedBy(certificate, issuer) {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey)
}

function isAppStoreChain(chain, rootFingerprint) {
  const [signer, intermediate, root] = chain
  return (
    chain.length === CHAIN_LENGTH &&
    root.fingerprint256 === rootFingerprint &&
    isIssuedBy(intermediate, root) &&
    isIssuedBy(signer, intermediate) &&
    readExtensionIds(intermediate).includes(INTERMEDIATE_MARKER_ID) &&
    readExtensionIds(signer).includes(SIGNER_MARKER_ID)
  )
}

// A yearly subscription can outlast its signing certificate, so validity is evaluated at the time of signing.
function wasChainValid(chain, signedAt) {
  return chain.every(({ validFrom, validTo }) => Date.parse(validFrom) <= signedAt && signedAt <= Date.parse(validTo))
}

/** Creates the verifier of StoreKit 2 signed transactions. It makes no network request. */
export function createAppStoreVerifier({ rootFingerprint }) {
  return async function verifySignedTransaction(signedTransaction) {
    const { transaction, chain } = await verifySignature(signedTransaction)
    if (!isAppStoreChain(chain, rootFingerprint) || !wasChainValid(chain, transaction.signedDate)) {
      throw createRefusalError('untrustedCertificate')
    }
    if (transaction.bundleId !== APPLICATION_ID) throw createRefusalError('wrongApplication')
    if (!ACCEPTED_ENVIRONMENTS.includes(transaction.environment)) throw createRefusalError('wrongEnvironment')
    if (transaction.revocationDate) throw createRefusalError('revoked')

    return {
      subscriptionId: transaction.originalTransactionId,
      productId: transaction.productId,
      expiresAt: transaction.expiresDate,
      isTestPurchase: transaction.environment === 'Sandbox'
    }
  }
}
