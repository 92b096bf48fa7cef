import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectProfile, updateProfile } from '../../store/profile'
import { useStyles } from '../../styles'
import { ListRow, Screen, ScrollContent, Section, SwitchRow } from '../../ui'
import { BeaconSection } from './components/BeaconSection'
import { IdentityCard } from './components/IdentityCard'
import { ListenerCard } from './components/ListenerCard'
import { RadioStatusRow } from './components/RadioStatusRow'
import { TransmitSection } from './components/TransmitSection'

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
        <ListRow icon="earth" description={t('profile.publicNotice')} />
      </ScrollContent>
    </Screen>
  )
}

const createStyles = ({ sizes }) => ({
  card: { paddingHorizontal: sizes.margin, paddingTop: sizes.margin }
})
