import { simulatorClient } from '../support/backend'
import { launchApp } from '../support/browser'

const FREE_STATION_IDS = ['Q8FOL-1', 'Q8FOL-2', 'Q8FOL-3', 'Q8FOL-4', 'Q8FOL-5']
const SIXTH_STATION_ID = 'Q8FOL-6'

const getButton = (app, name) => app.getByRole('button', { name })

async function tapFollow(app, stationId) {
  await app.openRoute({ name: 'Station', params: { stationId } })
  await getButton(app, 'Follow').tap()
}

async function launchWithFiveFollows() {
  const app = await launchApp()
  for (const stationId of FREE_STATION_IDS) {
    await tapFollow(app, stationId)
    await expect(getButton(app, 'Unfollow')).toBeVisible()
    await getButton(app, 'Back').tap()
  }
  return app
}

beforeAll(() => {
  const stationIds = [...FREE_STATION_IDS, SIXTH_STATION_ID]
  return simulatorClient.injectLines(stationIds.map(stationId => `${stationId}>APRS,TCPIP*:!4830.00N/01115.00E>`))
})

describe('a sixth follow on the free plan', () => {
  it('opens the Paywall instead of following', async () => {
    const app = await launchWithFiveFollows()

    await tapFollow(app, SIXTH_STATION_ID)

    await expect(app.getByText('The free plan follows up to 5 stations.')).toBeVisible()
    await getButton(app, 'Back').tap()
    await expect(getButton(app, 'Follow')).toBeVisible()
  })

  it('completes after a purchase', async () => {
    const app = await launchWithFiveFollows()
    await tapFollow(app, SIXTH_STATION_ID)

    await getButton(app, 'Subscribe for $19.99 a year').tap()

    await expect(getButton(app, 'Unfollow')).toBeVisible()
  })
})
