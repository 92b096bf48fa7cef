import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { BeaconCard } from './BeaconCard'
import { BeaconModeControl } from './BeaconModeControl'
import { BeaconSettingsRow } from './BeaconSettingsRow'
import { selectPrivacyZone } from '../../../store/profile'
import { useStyles } from '../../../styles'
import { ListRow, Section, useFormatters } from '../../../ui'

export function BeaconSection() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatMeasurement } = useFormatters()
  const privacyZone = useSelector(selectPrivacyZone)
  const zoneSummary = privacyZone
    ? t('privacyZone.summary', { radius: formatMeasurement('distanceM', privacyZone.radiusM) })
    : t('privacyZone.notSet')
  return (
    <Section title={t('beacon.title')}>
      <View style={styles.controls}>
        <BeaconModeControl />
        <BeaconCard />
      </View>
      <BeaconSettingsRow />
      <ListRow
        icon="shield-home-outline"
        title={t('privacyZone.title')}
        description={zoneSummary}
        onPress={() => navigation.navigate('PrivacyZone')}
      />
    </Section>
  )
}

const createStyles = ({ space, sizes }) => ({
  controls: { gap: space * 1.5, paddingHorizontal: sizes.margin, paddingBottom: space / 2 }
})
