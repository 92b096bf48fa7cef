import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509'
import { CompactSign } from 'jose'
import { webcrypto } from 'node:crypto'

const SIGNER_MARKER_OID = '1.2.840.113635.100.6.11.1'
const INTERMEDIATE_MARKER_OID = '1.2.840.113635.100.6.2.1'
const DER_NULL = Uint8Array.of(0x05, 0x00)
const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' }

async function issueCertificate({ name, issuer, isAuthority, markerOid, isSelfSigned, notAfter = '2100-01-01' }) {
  const { publicKey, privateKey } = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify'])
  const markerExtensions = markerOid ? [new Extension(markerOid, false, DER_NULL)] : []
  const certificate = await X509CertificateGenerator.create(
    {
      serialNumber: '01',
      subject: name,
      issuer: issuer?.name ?? name,
      notBefore: new Date('2020-01-01'),
      notAfter: new Date(notAfter),
      publicKey,
      signingKey: isSelfSigned ? privateKey : issuer.privateKey,
      signingAlgorithm: ALGORITHM,
      extensions: [new BasicConstraintsExtension(isAuthority), ...markerExtensions]
    },
    webcrypto
  )
  return { name, privateKey, der: Buffer.from(certificate.rawData) }
}

/** Generates a chain shaped like the App Store's. `overrides.signer` and `overrides.intermediate` make it invalid. */
export async function createSigningChain(overrides = {}) {
  const root = await issueCertificate({ name: 'CN=Test Root', isAuthority: true, isSelfSigned: true })
  const intermediate = await issueCertificate({
    name: 'CN=Test Intermediate',
    issuer: root,
    isAuthority: true,
    markerOid: INTERMEDIATE_MARKER_OID,
    ...overrides.intermediate
  })
  const signer = await issueCertificate({
    name: 'CN=Test Signer',
    issuer: intermediate,
    isAuthority: false,
    markerOid: SIGNER_MARKER_OID,
    ...overrides.signer
  })
  const x5c = [signer, intermediate, root].map(({ der }) => der.toString('base64'))

  function signTransaction(transaction) {
    const payload = Buffer.from(JSON.stringify(transaction))
    return new CompactSign(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(signer.privateKey)
  }

  return { rootDer: root.der, signTransaction }
}
