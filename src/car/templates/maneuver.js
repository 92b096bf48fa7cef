import { BEARING_IMAGES } from './images'
import { THEMES } from '../../styles'
import { isStationMoving } from '../../tools/isStationMoving'
import { describeRelativePosition, joinDetails } from '../../ui/stations'

// Android Auto writes on the card in white by day too.
export const CARD_COLOR = { lightColor: THEMES.light.colors.header, darkColor: THEMES.dark.colors.header }

function getBearingImage(bearingDeg) {
  return BEARING_IMAGES[Math.round((bearingDeg / 360) * BEARING_IMAGES.length) % BEARING_IMAGES.length]
}

function describePositionAge({ target, isStale, status, now, context: { t, formatters } }) {
  const relativeTime = formatters.formatShortRelativeTime(target.positionAt, now)
  if (isStale) return t('car.guidance.stale', { relativeTime })
  // With a status in front of it, the line has no room for the speed.
  if (status || !isStationMoving(target)) return t('station.heard', { relativeTime })
  const speed = formatters.formatMeasurement('speedKmh', target.speedKmh)
  return t('car.guidance.heardAtSpeed', { speed, relativeTime })
}

/** Returns the guidance card for a `route` of `{ distanceM, bearingDeg }`. It is a message, never a turn. */
export function buildManeuver(route, inputs, platform) {
  const { target, status, context } = inputs
  const { t, formatters } = context
  const card = { type: 'message', image: getBearingImage(route.bearingDeg), cardBackgroundColor: CARD_COLOR }
  const detailLines = [
    t('car.guidance.directLine', { stationId: target.id }),
    joinDetails([status && t(`car.status.${status}.title`), describePositionAge(inputs)])
  ]

  // CarPlay ignores `text` and animates each new title, so the distance is left to its estimates panel.
  if (platform === 'ios') {
    return { ...card, title: [formatters.formatCompassPoint(route.bearingDeg), ...detailLines].join('\n') }
  }
  return { ...card, title: describeRelativePosition(route, context), text: detailLines.join('\n') }
}
