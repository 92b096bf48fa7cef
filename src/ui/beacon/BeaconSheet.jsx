import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsAutoBeaconOn, setAutoBeacon } from '../../store/beacon'
import { useStyles } from '../../styles'
import { Button } from '../Button'
import { ButtonRow } from '../ButtonRow'
import { MenuSheet } from '../MenuSheet'
import { BeaconStatus } from './BeaconStatus'

export function BeaconSheet({ isVisible, onDismiss }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const isAutoBeaconOn = useSelector(selectIsAutoBeaconOn)
  const openProfile = () => navigation.navigate('Tabs', { screen: 'Profile' })

  return (
    <MenuSheet title={t('beacon.title')} isVisible={isVisible} onDismiss={onDismiss}>
      <View style={styles.content}>
        <BeaconStatus>
          <ButtonRow>
            {isAutoBeaconOn && (
              <Button icon="stop" label={t('beacon.stopAuto')} onPress={() => dispatch(setAutoBeacon(false))} />
            )}
            <Button variant="tonal" label={t('beacon.openProfile')} onPress={openProfile} />
          </ButtonRow>
        </BeaconStatus>
      </View>
    </MenuSheet>
  )
}

const createStyles = ({ space, sizes }) => ({
  content: { gap: space * 1.5, padding: sizes.margin, paddingTop: space }
})
