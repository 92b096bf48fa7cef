import { SECOND_MS } from '@widepath/domain'

import { ICON_IMAGES } from './images'
import { confirmCarAutoBeacon, confirmFirstCarBeacon, sendCarBeacon, stopGuidance } from '../../store/car'

const NOTICE_DURATION_MS = 5 * SECOND_MS
const QUESTION_DURATION_MS = 10 * SECOND_MS

const IMAGE_BY_KIND = {
  arrived: ICON_IMAGES.arrival,
  caughtUp: ICON_IMAGES.arrival,
  beaconLocating: ICON_IMAGES.sendBeacon,
  beaconSending: ICON_IMAGES.sendBeacon,
  beaconSent: ICON_IMAGES.success,
  confirmFirstBeacon: ICON_IMAGES.sendBeacon,
  confirmAutoBeacon: ICON_IMAGES.autoBeaconOn,
  autoBeaconOn: ICON_IMAGES.autoBeaconOn,
  autoBeaconOff: ICON_IMAGES.autoBeaconOff
}

const QUESTION_BY_KIND = {
  caughtUp: { dismissKey: 'common.continue', confirmKey: 'car.actions.stopGuidance', action: stopGuidance() },
  confirmFirstBeacon: { dismissKey: 'common.cancel', confirmKey: 'car.actions.send', action: confirmFirstCarBeacon() },
  confirmAutoBeacon: { dismissKey: 'common.cancel', confirmKey: 'car.actions.turnOn', action: confirmCarAutoBeacon() },
  confirmPrivacyZone: {
    dismissKey: 'common.cancel',
    confirmKey: 'car.actions.send',
    action: sendCarBeacon({ isPrivacyZoneConfirmed: true })
  }
}

function buildActions(question, t, dispatch) {
  // Android Auto can press the primary action when an alert times out, so that action must only dismiss.
  const primaryAction = { title: t(question?.dismissKey ?? 'car.actions.ok'), onPress: () => {} }
  if (!question) return { primaryAction, durationMs: NOTICE_DURATION_MS }

  const secondaryAction = { title: t(question.confirmKey), onPress: () => dispatch(question.action) }
  return { primaryAction, secondaryAction, durationMs: QUESTION_DURATION_MS }
}

/** Converts the payload of showCarAlert to a navigation alert. */
export function buildAlert({ kind, status, stationId, reason }, { t }, dispatch) {
  const textKey = status ? `car.status.${status}` : `car.alerts.${kind}`
  const subtitleKeys = reason ? [`car.reasons.${reason}`, 'car.reasons.other'] : [`${textKey}.description`]
  return {
    title: { text: t(`${textKey}.title`, { stationId }) },
    subtitle: { text: t(subtitleKeys, { stationId }) },
    image: IMAGE_BY_KIND[kind] ?? ICON_IMAGES.warning,
    ...buildActions(QUESTION_BY_KIND[kind], t, dispatch)
  }
}
