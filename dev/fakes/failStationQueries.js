import { createFakeStationFeed } from './stationFeed'

/**
 * Makes every query of the fake station feed fail except the heartbeat, so that the app stays online.
 * Returns the function that restores the feed.
 */
export function failStationQueries({ stationFeed }) {
  const workingFeed = { ...stationFeed }
  const failingFeed = createFakeStationFeed()
  failingFeed.setErrorCode('internal')
  Object.assign(stationFeed, failingFeed, { subscribeToHeartbeat: workingFeed.subscribeToHeartbeat })
  return () => Object.assign(stationFeed, workingFeed)
}
