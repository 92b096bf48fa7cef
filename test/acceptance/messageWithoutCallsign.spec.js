import { simulatorClient } from '../support/backend'
import { launchApp } from '../support/browser'
import { openRoute } from '../support/browser/openRoute'

it('leads from Message on a station to the Profile, and sends nothing', async () => {
  await simulatorClient.injectLines(['Q7NCA-9>APRS,TCPIP*:=3752.00N/12216.00W>on the bridge'])
  const app = await launchApp()
  await openRoute(app, { name: 'Station', params: { stationId: 'Q7NCA-9' } })

  await app.getByRole('button', { name: 'Message' }).tap()
  await expect(app.getByText('Add your callsign first')).toBeVisible()
  await app.getByRole('button', { name: 'Open Profile' }).tap()

  await expect(app.getByRole('button', { name: 'Add your callsign' })).toBeVisible()
  const transmissions = await simulatorClient.getTransmissions()
  expect(transmissions.filter(({ line }) => line.includes('Q7NCA-9'))).toEqual([])
})
