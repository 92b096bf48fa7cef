import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsAutoBeaconOn } from '../../store/beacon'
import { requestPermission } from '../../store/permissions'
import { declinePrivacyZone, isAutoBeaconMode, selectNeedsPrivacyZoneOffer, updateProfile } from '../../store/profile'
import { usePermission } from '../../ui'

/**
 * Runs the steps that precede an automatic mode: 'disclosure', which the stores require before a request for background
 * location, and 'zoneOffer'. The mode is stored last, because storing it sends the first beacon.
 */
export function useBeaconModeSetup() {
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const isAutoBeaconOn = useSelector(selectIsAutoBeaconOn)
  const needsZoneOffer = useSelector(selectNeedsPrivacyZoneOffer)
  const hasBackgroundLocation = usePermission('backgroundLocation').isGranted
  const canRequestNotifications = usePermission('notifications').status === 'requestable'
  const [step, setStep] = useState(null)
  const [pendingBeaconMode, setPendingBeaconMode] = useState(null)

  function storeMode(beaconMode) {
    setStep(null)
    dispatch(updateProfile({ beaconMode }))
  }

  function offerZoneOrStoreMode(beaconMode) {
    if (needsZoneOffer) setStep('zoneOffer')
    else storeMode(beaconMode)
  }

  function chooseMode(beaconMode) {
    setPendingBeaconMode(beaconMode)
    if (isAutoBeaconOn || !isAutoBeaconMode(beaconMode)) storeMode(beaconMode)
    else if (hasBackgroundLocation) offerZoneOrStoreMode(beaconMode)
    else setStep('disclosure')
  }

  async function requestBackgroundLocation() {
    setStep(null)
    const isGranted = await dispatch(requestPermission('backgroundLocation'))
    // Android shows that the app is beaconing only if it may post notifications.
    if (isGranted && canRequestNotifications) await dispatch(requestPermission('notifications'))
    offerZoneOrStoreMode(pendingBeaconMode)
  }

  function declineZone() {
    dispatch(declinePrivacyZone())
    storeMode(pendingBeaconMode)
  }

  function acceptZone() {
    setStep(null)
    navigation.navigate('PrivacyZone', { pendingBeaconMode })
  }

  return {
    step,
    chooseMode,
    requestBackgroundLocation,
    skipBackgroundLocation: () => offerZoneOrStoreMode(pendingBeaconMode),
    acceptZone,
    declineZone,
    cancelSetup: () => setStep(null)
  }
}
