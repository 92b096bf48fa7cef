import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectTransmitAvailability } from '../../store/outbox'
import { updateProfile } from '../../store/profile'

function selectLimitationReason(state) {
  const { reason, onlyPath, internet, rf } = selectTransmitAvailability(state)
  const isInternetUsable = internet.isAllowed && internet.isReachable
  if (!isInternetUsable && rf.isAllowed && !rf.isSelected) return 'rfNotSelected'
  // Without a connection, a passcode would not help.
  if (reason && !internet.isReachable) return rf.reason
  return onlyPath ? (internet.reason ?? rf.reason) : reason
}

/** Returns the `{ label, onPress }` that resolves what blocks or limits transmitting, or null if the user cannot. */
export function useRemedyAction() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { navigate } = useNavigation()
  const reason = useSelector(selectLimitationReason)
  const { internet } = useSelector(selectTransmitAvailability)

  const enableRf = () => dispatch(updateProfile({ transmitVia: internet.isAllowed ? 'both' : 'rf' }))
  const openProfile = () => navigate('Tabs', { screen: 'Profile' }, { pop: true })

  switch (reason) {
    case null:
      return null
    case 'rfNotSelected':
      return { label: t('transmit.enableRadio'), onPress: enableRf }
    case 'noCallsign':
      return { label: t('messages.actions.openProfile'), onPress: openProfile }
    case 'tncDisconnected':
      return { label: t('radio.picker.title'), onPress: () => navigate('Radio') }
    default:
      return { label: t('messages.actions.openIdentity'), onPress: () => navigate('Identity') }
  }
}
