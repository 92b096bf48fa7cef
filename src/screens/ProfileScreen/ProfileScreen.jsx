import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectProfile, updateProfile } from '../../store/profile'
import { useStyles } from '../../styles'
import { Icon, Screen, ScrollContent, Section, SwitchRow, Text } from '../../ui'
import { BeaconSection } from './components/BeaconSection'
import { IdentityCard } from './components/IdentityCard'
import { ListenerCard } from './components/ListenerCard'
import { TransmitSection } from './components/TransmitSection'
import { RadioStatusRow } from '../RadioScreen/components/RadioStatusRow'

export function ProfileScreen({ navigation }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const profile = useSelector(selectProfile)
  const settingsAction = { icon: 'cog', label: t('settings.title'), onPress: () => navigation.navigate('Settings') }
  return (
    <Screen isTabScreen title={t('profile.title')} actions={[settingsAction]}>
      <ScrollContent>
        <View style={styles.card}>{profile.callsign ? <IdentityCard /> : <ListenerCard />}</View>
        {profile.callsign ? (
          <>
            <BeaconSection />
            <TransmitSection />
          </>
        ) : (
          <Section title={t('profile.listener.receiveByRadio')}>
            <RadioStatusRow />
          </Section>
        )}
        <Section title={t('profile.carScreen')}>
          <SwitchRow
            icon="traffic-light"
            title={t('profile.liveTraffic')}
            description={t('profile.liveTrafficDescription')}
            isChecked={profile.carTraffic}
            onChange={carTraffic => dispatch(updateProfile({ carTraffic }))}
          />
        </Section>
        <View style={styles.notice}>
          <Icon name="earth" />
          <Text variant="secondary" color="onSurfaceVariant" style={styles.noticeText}>
            {t('profile.publicNotice')}
          </Text>
        </View>
      </ScrollContent>
    </Screen>
  )
}

const createStyles = ({ space, sizes }) => ({
  card: { paddingHorizontal: sizes.margin, paddingTop: sizes.margin },
  notice: { flexDirection: 'row', alignItems: 'center', gap: space * 2, padding: sizes.margin, paddingBottom: 0 },
  noticeText: { flex: 1 }
})
