import { simulatorClient } from '../support/backend'
import { launchApp } from '../support/browser'

it('leads from Message on a station to the Profile, and sends nothing', async () => {
  const app = await launchApp()
  await app.map.moveCamera({ lat: 62.5, lon: 8.25, zoom: 10 })
  await simulatorClient.injectLines(['Q7NCA-9>APRS,TCPIP*:=6230.00N/00815.00E>on the pass'])
  await app.map.tapFeature({ id: 'Q7NCA-9' })

  await app.getByRole('button', { name: 'Message' }).tap()
  await expect(app.getByText('Add your callsign first')).toBeVisible()
  await app.getByRole('button', { name: 'Open Profile' }).tap()

  await expect(app.getByRole('button', { name: 'Add your callsign' })).toBeVisible()
  const transmissions = await simulatorClient.getTransmissions()
  expect(transmissions.filter(({ line }) => line.includes('Q7NCA-9'))).toEqual([])
})
