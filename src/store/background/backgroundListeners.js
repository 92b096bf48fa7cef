import { createSerialQueue } from '@widepath/domain'

import { i18n } from '../../i18n'
import { watchSelector } from '../effects'
import { selectHasLocationPermission, selectHasPermission } from '../permissions'
import { selectLanguage } from '../settings'
import { setHasBackgroundFailure } from './backgroundSlice'

const selectServiceInputs = state => ({
  consumers: state.background.consumers,
  restartCount: state.background.restartCount,
  hasLocationPermission: selectHasLocationPermission(state),
  // Android shows the service's notification only if it is posted after the grant.
  hasNotificationPermission: selectHasPermission(state, 'notifications'),
  language: selectLanguage(state)
})

function updateService({ consumers, hasLocationPermission, language }, background) {
  const needsLocation = hasLocationPermission && (consumers.beacon || consumers.track)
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

  watchSelector(startListening, selectServiceInputs, (inputs, { dispatch, extra: { background } }) => {
    enqueueUpdate(() => updateService(inputs, background)).then(
      () => dispatch(setHasBackgroundFailure(false)),
      () => dispatch(setHasBackgroundFailure(true))
    )
  })
}
