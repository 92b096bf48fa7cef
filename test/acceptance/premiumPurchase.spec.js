import { getAdminFirestore } from '../support/backend'
import { launchApp } from '../support/browser'

async function launchAndSubscribe() {
  const app = await launchApp()
  await app.openRoute({ name: 'Settings' })
  await app.getByText('Free plan').tap()
  await app.getByText('Monthly').tap()
  await app.getByRole('button', { name: 'Subscribe for $2.99 a month' }).tap()
  await expect(app.getByText('Premium is on. Thank you!')).toBeVisible()
  return app
}

describe('a purchase without a callsign', () => {
  it('is recorded by the server without its token', async () => {
    await launchAndSubscribe()

    const { docs } = await getAdminFirestore().collection('entitlements').orderBy('verifiedAt', 'desc').limit(1).get()

    expect(docs[0].data()).toEqual({
      store: 'appStore',
      plan: 'monthly',
      isTestPurchase: true,
      expiresAt: expect.anything(),
      verifiedAt: expect.anything()
    })
  })

  it('stays active after a restart without a connection', async () => {
    const app = await launchAndSubscribe()

    await app.phone.setConnected(false)
    await app.restart()
    await app.openRoute({ name: 'Settings' })

    await expect(app.getByText('Premium is active')).toBeVisible()
  })
})
