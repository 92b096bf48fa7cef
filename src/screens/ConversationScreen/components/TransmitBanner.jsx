import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectTransmitAvailability } from '../../../store/outbox'
import { Banner } from '../../../ui'
import { useRemedyAction } from '../useRemedyAction'

/** Returns the most important limitation on sending, or null. It has a `reason` if the user can resolve it. */
function getLimitation({ canTransmit, reason, onlyPath, internet, rf }) {
  if (!canTransmit) return { icon: 'broadcast-off', tone: 'warning', messageKey: `transmit.reasons.${reason}`, reason }

  const pathReason = onlyPath && (internet.reason ?? rf.reason)
  if (internet.isSelected && internet.isAllowed && !internet.isReachable) {
    const isRfUsed = rf.isSelected && rf.isAllowed
    const messageKey = isRfUsed ? 'messages.composer.offlineWithRadio' : 'messages.composer.offline'
    return { icon: 'cloud-off-outline', tone: 'neutral', messageKey, reason: pathReason }
  }
  if (!onlyPath) return null
  return {
    icon: 'information-outline',
    tone: 'neutral',
    messageKey: `transmit.onlyPath.${onlyPath}`,
    reason: pathReason
  }
}

export function TransmitBanner({ style }) {
  const { t } = useTranslation()
  const limitation = getLimitation(useSelector(selectTransmitAvailability))
  const action = useRemedyAction(limitation?.reason)
  if (!limitation) return null

  const { icon, tone, messageKey, reason } = limitation
  return <Banner icon={icon} tone={tone} message={t(messageKey)} action={reason ? action : null} style={style} />
}
