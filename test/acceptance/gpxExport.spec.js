import { text } from 'node:stream/consumers'

import { GRANTED_PERMISSIONS, launchApp } from '../support/browser'
import { countSegmentPoints } from '../support/tracks/parseGpx'

// The fixes are one second and 20 m apart. They are emitted at once, so that the test does not take 20 s.
function emitFixes(fixCount) {
  const startedAt = Date.now()
  for (let index = 0; index < fixCount; index++) {
    const position = { lat: 37.87 + index * 0.00018, lon: -122.27, altitudeM: 50 + index }
    window.widepath.services.location.emitFix({ ...position, speedKmh: 72, fixedAt: startedAt + index * 1000 })
  }
}

async function launchAndRecord(fixCount) {
  const app = await launchApp({ permissions: GRANTED_PERMISSIONS, position: null })
  await app.getByRole('tab', { name: 'Tracks' }).tap()
  await app.getByRole('button', { name: 'Start recording' }).tap()
  await expect(app.getByText('Waiting for GPS')).toBeVisible()
  await app.page.evaluate(emitFixes, fixCount)
  return app
}

async function stopAndExport(app) {
  await app.getByRole('button', { name: 'Stop' }).tap()
  await app.getByLabel('Track name').fill('Ridge loop')
  await app.getByRole('button', { name: 'Save' }).tap()
  const whenDownloaded = app.page.waitForEvent('download')
  await app.getByRole('button', { name: 'Export GPX' }).tap()
  const download = await whenDownloaded
  return { fileName: download.suggestedFilename(), gpxText: await text(await download.createReadStream()) }
}

describe('a track of 20 points', () => {
  it('is shared as a GPX file with 20 trkpt elements', async () => {
    const app = await launchAndRecord(20)

    const { fileName, gpxText } = await stopAndExport(app)

    expect(fileName).toMatch(/^\d{4}-\d\d-\d\d Ridge loop\.gpx$/)
    expect(countSegmentPoints(gpxText)).toEqual([20])
  })

  it('is exported whole after a restart without a connection', async () => {
    const app = await launchAndRecord(20)
    await app.getByRole('button', { name: 'Pause' }).tap()
    await app.phone.setConnected(false)

    await app.restart()
    await app.getByRole('tab', { name: 'Tracks' }).tap()
    const { gpxText } = await stopAndExport(app)

    expect(countSegmentPoints(gpxText)).toEqual([20])
  })
})
