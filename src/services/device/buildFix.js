import { Platform } from 'react-native'

import { getGeoidHeightM } from './geoid'

const KMH_PER_MPS = 3.6

// A less accurate position comes from Wi-Fi or cell towers, which measure no speed.
const MAX_SATELLITE_ACCURACY_M = 50

// Core Location marks an unknown value with a negative number. Its altitude is above mean sea level.
function readIosMotion({ altitude, altitudeAccuracy, speed, heading }) {
  return {
    altitudeM: altitudeAccuracy > 0 ? altitude : null,
    speedKmh: speed >= 0 ? speed * KMH_PER_MPS : null,
    courseDeg: heading >= 0 ? heading : null
  }
}

// Android reports an unknown value as exactly 0. Its altitude is above the WGS84 ellipsoid.
function readAndroidMotion({ latitude, longitude, accuracy, altitude, speed, heading }) {
  const hasSpeed = speed > 0 || (speed === 0 && accuracy <= MAX_SATELLITE_ACCURACY_M)

  return {
    altitudeM: altitude === 0 ? null : altitude - getGeoidHeightM({ lat: latitude, lon: longitude }),
    speedKmh: hasSpeed ? speed * KMH_PER_MPS : null,
    courseDeg: heading > 0 ? heading : null
  }
}

/** Converts a native position to a fix. Returns null if Core Location marks the coordinates as invalid. */
export function buildFix({ coords, timestamp }) {
  if (coords.accuracy < 0) return null

  return {
    lat: coords.latitude,
    lon: coords.longitude,
    ...(Platform.OS === 'ios' ? readIosMotion(coords) : readAndroidMotion(coords)),
    accuracyM: coords.accuracy > 0 ? coords.accuracy : null,
    fixedAt: Math.round(timestamp)
  }
}
