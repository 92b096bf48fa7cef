import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectTransmitAvailability } from '../../../store/outbox'
import { Banner } from '../../../ui'
import { useRemedyAction } from '../../../ui/transmit'

/** Returns the most important limitation on sending, or null. */
function getLimitation({ canTransmit, reason, onlyPath, internet, rf }) {
  if (!canTransmit) return { icon: 'access-point-off', tone: 'warning', messageKey: `transmit.reasons.${reason}` }

  if (internet.isSelected && internet.isAllowed && !internet.isReachable) {
    const isRfUsed = rf.isSelected && rf.isAllowed
    const messageKey = isRfUsed ? 'messages.composer.offlineWithRadio' : 'messages.composer.offline'
    return { icon: 'cloud-off-outline', tone: 'neutral', messageKey }
  }
  return onlyPath && { icon: 'call-split', tone: 'warning', messageKey: `transmit.onlyPath.${onlyPath}` }
}

export function TransmitBanner({ style }) {
  const { t } = useTranslation()
  const limitation = getLimitation(useSelector(selectTransmitAvailability))
  const remedyAction = useRemedyAction()
  if (!limitation) return null

  const { icon, tone, messageKey } = limitation
  return <Banner icon={icon} tone={tone} message={t(messageKey)} action={remedyAction} style={style} />
}
