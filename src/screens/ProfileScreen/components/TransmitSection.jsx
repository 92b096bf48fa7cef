import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectTransmitAvailability } from '../../../store/outbox'
import { selectProfile, updateProfile } from '../../../store/profile'
import { useStyles } from '../../../styles'
import { Icon, ListRow, Section, SegmentedControl } from '../../../ui'
import { RadioStatusRow } from '../../RadioScreen/components/RadioStatusRow'

const TRANSMIT_PATHS = ['internet', 'rf', 'both']

function getInternetStatusKey({ reason, isReachable }) {
  if (reason) return `transmit.reasons.${reason}`
  return isReachable ? 'profile.internetStatus.ready' : 'profile.internetStatus.offline'
}

export function TransmitSection() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const profile = useSelector(selectProfile)
  const { internet } = useSelector(selectTransmitAvailability)
  const isInternetBlocked = internet.isSelected && !internet.isAllowed
  return (
    <Section title={t('profile.transmitThrough')}>
      <SegmentedControl
        label={t('profile.transmitThrough')}
        options={TRANSMIT_PATHS.map(value => ({ value, label: t(`profile.paths.${value}`) }))}
        value={profile.transmitVia}
        style={styles.control}
        onChange={transmitVia => dispatch(updateProfile({ transmitVia }))}
      />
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

const createStyles = ({ space, sizes }) => ({
  control: { marginHorizontal: sizes.margin, marginBottom: space / 2 }
})
