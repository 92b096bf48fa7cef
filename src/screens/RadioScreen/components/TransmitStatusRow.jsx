import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectTransmitAvailability } from '../../../store/outbox'
import { Icon, ListRow } from '../../../ui'

function getDescriptionKey({ isSelected, reason }) {
  if (reason !== null) return `transmit.reasons.${reason}`
  return isSelected ? 'radio.transmitStatus.readyDescription' : 'radio.transmitStatus.notSelected'
}

/** Says whether beacons and messages go on the air. It is a button while the callsign or licence blocks them. */
export function TransmitStatusRow() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { rf } = useSelector(selectTransmitAvailability)
  const isReady = rf.isSelected && rf.isAllowed
  return (
    <ListRow
      leading={isReady ? <Icon name="access-point" color="tertiary" /> : <Icon name="access-point-off" />}
      title={isReady ? t('radio.transmitStatus.ready') : t('radio.transmitStatus.off')}
      description={t(getDescriptionKey(rf))}
      onPress={rf.isAllowed ? undefined : () => navigation.navigate('Identity')}
    />
  )
}
