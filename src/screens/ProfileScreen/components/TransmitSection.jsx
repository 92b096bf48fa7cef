import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { RadioStatusRow } from './RadioStatusRow'
import { selectTransmitAvailability } from '../../../store/outbox'
import { Icon, ListRow, Section } from '../../../ui'
import { TransmitPathControl } from '../../../ui/transmit'

function getInternetStatusKey({ reason, isReachable }) {
  if (reason) return `transmit.reasons.${reason}`
  return isReachable ? 'profile.internetStatus.ready' : 'profile.internetStatus.offline'
}

export function TransmitSection() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { internet } = useSelector(selectTransmitAvailability)
  const isInternetBlocked = internet.isSelected && !internet.isAllowed
  return (
    <Section title={t('profile.transmitThrough')}>
      <TransmitPathControl />
      <ListRow
        leading={isInternetBlocked ? <Icon name="web-cancel" color="error" /> : <Icon name="web" />}
        title={t('profile.paths.internet')}
        description={t(getInternetStatusKey(internet))}
        onPress={() => navigation.navigate('Identity')}
      />
      <RadioStatusRow />
    </Section>
  )
}
