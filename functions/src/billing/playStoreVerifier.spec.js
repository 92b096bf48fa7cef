import * as logger from 'firebase-functions/logger'
import { OAuth2Client } from 'google-auth-library'
import { once } from 'node:events'
import { createServer } from 'node:http'

import { createPlayStoreVerifier } from './playStoreVerifier.js'

jest.mock('firebase-functions/logger')

const SUBSCRIPTION = {
  subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
  lineItems: [{ productId: 'app.widepath.premium.monthly', expiryTime: '2027-03-01T00:00:00.000Z' }]
}

let server

async function startPlayApi({ status = 200, body = SUBSCRIPTION, credentials = { access_token: 'access-1' } } = {}) {
  const requests = []
  server = createServer((request, response) => {
    requests.push({ url: request.url, authorization: request.headers.authorization })
    response.writeHead(status, { 'content-type': 'application/json', connection: 'close' }).end(JSON.stringify(body))
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')

  const apiOrigin = `http://127.0.0.1:${server.address().port}`
  const authClient = new OAuth2Client({
    credentials,
    endpoints: { oauth2TokenUrl: `${apiOrigin}/token` },
    // The default transport is loaded with a dynamic import, which Jest does not support.
    transporterOptions: { fetchImplementation: fetch, noProxy: ['127.0.0.1'] }
  })
  return { requests, verifyToken: createPlayStoreVerifier({ authClient, apiOrigin }) }
}

afterEach(() => {
  server.close()
  jest.clearAllMocks()
})

describe('Play Store verifier', () => {
  it('returns the subscription of an active purchase', async () => {
    const { verifyToken } = await startPlayApi()

    await expect(verifyToken('token-1')).resolves.toEqual({
      subscriptionId: 'token-1',
      productId: 'app.widepath.premium.monthly',
      expiresAt: 1_803_859_200_000,
      isTestPurchase: false
    })
  })

  it('sends the token as one path segment of an authorized request', async () => {
    const { requests, verifyToken } = await startPlayApi()

    await verifyToken('a/b?c')

    expect(requests).toEqual([
      {
        url: '/androidpublisher/v3/applications/app.widepath/purchases/subscriptionsv2/tokens/a%2Fb%3Fc',
        authorization: 'Bearer access-1'
      }
    ])
  })

  it("marks a license tester's purchase", async () => {
    const { verifyToken } = await startPlayApi({ body: { ...SUBSCRIPTION, testPurchase: {} } })

    await expect(verifyToken('token-1')).resolves.toMatchObject({ isTestPurchase: true })
  })

  it.each(['SUBSCRIPTION_STATE_CANCELED', 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD'])('accepts %s', async state => {
    const { verifyToken } = await startPlayApi({ body: { ...SUBSCRIPTION, subscriptionState: state } })

    await expect(verifyToken('token-1')).resolves.toMatchObject({ expiresAt: 1_803_859_200_000 })
  })

  it.each([
    ['SUBSCRIPTION_STATE_EXPIRED', 'expired'],
    ['SUBSCRIPTION_STATE_PENDING', 'inactive'],
    ['SUBSCRIPTION_STATE_ON_HOLD', 'inactive'],
    ['SUBSCRIPTION_STATE_PAUSED', 'inactive']
  ])('refuses %s as %s', async (state, reason) => {
    const { verifyToken } = await startPlayApi({ body: { ...SUBSCRIPTION, subscriptionState: state } })

    await expect(verifyToken('token-1')).rejects.toMatchObject({ code: 'permission-denied', details: { reason } })
  })

  it.each([400, 404, 410])('refuses a token for which Play returns status %d', async status => {
    const { verifyToken } = await startPlayApi({ status, body: {} })

    await expect(verifyToken('token-1')).rejects.toThrow('unknownPurchase')
  })

  it.each([401, 403, 429, 503])('reports the store as unavailable on status %d', async status => {
    const { verifyToken } = await startPlayApi({ status, body: {} })

    await expect(verifyToken('token-1')).rejects.toMatchObject({ code: 'unavailable' })
  })

  it('reports the store as unavailable when the access token request fails with status 400', async () => {
    const { verifyToken } = await startPlayApi({ status: 400, body: {}, credentials: { refresh_token: 'refresh-1' } })

    await expect(verifyToken('token-1')).rejects.toMatchObject({ code: 'unavailable' })
  })

  it('reports the store as unavailable when the connection is reset', async () => {
    const { verifyToken } = await startPlayApi()
    server.prependListener('request', request => request.socket.destroy())

    await expect(verifyToken('token-1')).rejects.toMatchObject({ code: 'unavailable' })
  })

  it('logs a failure without the purchase token', async () => {
    const { verifyToken } = await startPlayApi({ status: 403, body: {} })

    await Promise.allSettled([verifyToken('token-1')])

    expect(logger.error.mock.calls).toEqual([['Play Developer API request failed', { status: 403, code: 403 }]])
  })
})
