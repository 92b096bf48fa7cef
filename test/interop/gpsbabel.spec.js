import { execFileSync } from 'node:child_process'

import { acquireLocation } from '../../src/store/location'
import {
  exportTrack,
  pauseRecording,
  resumeRecording,
  selectTracksLoadStatus,
  startRecording
} from '../../src/store/tracks'
import { createTestStore } from '../support/createTestStore'
import { countSegmentPoints, parseGpx } from '../support/tracks/parseGpx'
import { finishTrack, LOCATION_GRANTED } from '../support/tracks/trackStore'
import { waitUntil } from '../support/waitUntil'

// Later than the real clock, so that no fix counts as cached.
const FIRST_FIX_AT = Date.parse('2099-06-01T08:00:00Z')
const FIXES = [
  { lat: -16.8, lon: 179.999, altitudeM: 784.2, fixedAt: FIRST_FIX_AT },
  { lat: -16.801, lon: 180, altitudeM: 0, fixedAt: FIRST_FIX_AT + 30_000 },
  { lat: -16.802, lon: -179.999, altitudeM: -12.5, fixedAt: FIRST_FIX_AT + 60_000 }
]
const FIX_AFTER_PAUSE = { lat: -16.9, lon: -179.9, altitudeM: null, fixedAt: FIRST_FIX_AT + 3_600_000 }

async function recordAndExport(name) {
  const { store, services } = await createTestStore(LOCATION_GRANTED)
  await waitUntil(() => selectTracksLoadStatus(store.getState()) === 'loaded')
  store.dispatch(acquireLocation('screen'))
  await store.dispatch(startRecording())
  FIXES.forEach(fix => services.location.emitFix(fix))
  await store.dispatch(pauseRecording())
  await store.dispatch(resumeRecording())
  services.location.emitFix(FIX_AFTER_PAUSE)
  await store.dispatch(exportTrack(await finishTrack({ store }, name)))
  return services.files.sharedFiles[0].text
}

function convertGpx(gpxText, outputFormat) {
  const gpsbabelArguments = ['-t', '-i', 'gpx', '-f', '-', '-o', outputFormat, '-F', '-']
  return execFileSync('gpsbabel', gpsbabelArguments, { input: gpxText, encoding: 'utf8', stdio: 'pipe' })
}

describe('GPSBabel', () => {
  it('reads the position, elevation and UTC time of each point', async () => {
    const csvText = convertGpx(await recordAndExport('Ridge loop'), 'unicsv,utc=0')

    expect(csvText.trim().split(/\r?\n/)).toEqual([
      'No,Latitude,Longitude,Altitude,Date,Time',
      '1,-16.800000,179.999000,784.2,2099/06/01,08:00:00',
      '2,-16.801000,-180.000000,0.0,2099/06/01,08:00:30',
      '3,-16.802000,-179.999000,-12.5,2099/06/01,08:01:00',
      '4,-16.900000,-179.900000,,2099/06/01,09:00:00'
    ])
  })

  it('reads one segment per pause segment', async () => {
    expect(countSegmentPoints(convertGpx(await recordAndExport('Ridge loop'), 'gpx'))).toEqual([3, 1])
  })

  it('reads a name with markup, a control character and non-Latin text', async () => {
    const gpxText = convertGpx(await recordAndExport('<b>R&D</b> ]]>\u0007"富士山" 🗻'), 'gpx')

    expect(parseGpx(gpxText).trk.name).toBe('<b>R&D</b> ]]> "富士山" 🗻')
  })
})
