import { createSerialQueue } from '@widepath/domain'

import { i18n } from '../../i18n'
import { watchSelector } from '../effects'
import { selectHasPermission, selectPermissionStatus } from '../permissions'
import { selectLanguage } from '../settings'
import { setHasBackgroundFailure } from './backgroundSlice'

const selectServiceInputs = state => ({
  consumers: state.background.consumers,
  restartCount: state.background.restartCount,
  locationPermission: selectPermissionStatus(state, 'location'),
  // Android shows the service's notification only if it is posted after the grant.
  hasNotificationPermission: selectHasPermission(state, 'notifications'),
  language: selectLanguage(state)
})

function updateService({ consumers, locationPermission, language }, background) {
  const needsLocation = locationPermission === 'granted' && (consumers.beacon || consumers.track)
  const needsDevice = consumers.tnc
  if (!needsLocation && !needsDevice) return background.stop()

  const t = i18n.getFixedT(language)
  const activities = Object.keys(consumers)
    .filter(consumer => consumers[consumer])
    .map(consumer => t(`background.${consumer}`))
  return background.start({
    needsLocation,
    needsDevice,
    title: t('background.title'),
    description: activities.join(' · ')
  })
}

export function registerBackgroundListeners(startListening) {
  const enqueueUpdate = createSerialQueue()
  let latestInputs

  watchSelector(startListening, selectServiceInputs, (inputs, { dispatch, extra: { background } }) => {
    latestInputs = inputs
    return enqueueUpdate(async () => {
      // An update with outdated or incomplete inputs would need a restart, which Android refuses in the background.
      if (inputs !== latestInputs || inputs.locationPermission === null) return
      try {
        await updateService(inputs, background)
        dispatch(setHasBackgroundFailure(false))
      } catch {
        dispatch(setHasBackgroundFailure(true))
      }
    })
  })
}
