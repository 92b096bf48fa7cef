import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

/** Returns the `{ label, onPress }` that opens the screen on which the user can resolve the transmit block `reason`. */
export function useRemedyAction(reason) {
  const { t } = useTranslation()
  const navigation = useNavigation()

  if (reason === 'noCallsign') {
    const onPress = () => navigation.navigate('Tabs', { screen: 'Profile' }, { pop: true })
    return { label: t('messages.actions.openProfile'), onPress }
  }
  if (reason === 'tncDisconnected') {
    return { label: t('messages.actions.openRadio'), onPress: () => navigation.navigate('Radio') }
  }
  return { label: t('messages.actions.openIdentity'), onPress: () => navigation.navigate('Identity') }
}
