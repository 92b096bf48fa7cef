import { createSerialQueue } from '@widepath/domain'

import { createListController } from './createListController'
import { createNavigationController } from './createNavigationController'

/**
 * Shows the map template of `mapConfig` on the connected car, and returns the functions that update the car's screen.
 * They return at once; their calls reach the car one at a time and in order. Call `close` on a disconnect.
 */
export function openSession(autoPlay, mapConfig, { onInsetsChange, onError }) {
  const { AutoPlayModules, HybridAutoPlay, MapTemplate } = autoPlay
  const enqueueTask = createSerialQueue()
  let mapTemplate = null
  let isOpen = true
  let alertCount = 0

  // The native templates are destroyed before JavaScript receives 'didDisconnect', and a call then throws.
  const isReachable = () => isOpen && HybridAutoPlay.isConnected()

  function enqueueOperation(operation) {
    enqueueTask(() => isReachable() && operation(mapTemplate)).catch(error => isReachable() && onError(error))
  }

  const navigationController = createNavigationController(enqueueOperation)
  const listController = createListController(autoPlay, enqueueOperation)
  const removeInsetsListener = HybridAutoPlay.addSafeAreaInsetsListener(AutoPlayModules.AutoPlayRoot, onInsetsChange)

  enqueueOperation(async () => {
    mapTemplate = new MapTemplate(mapConfig)
    await mapTemplate.setRootTemplate()
    // On Android the previous connection's trip remains in static fields.
    mapTemplate.stopNavigation()
  })

  return {
    setMapButtons: mapButtons => enqueueOperation(template => template.setMapButtons(mapButtons)),
    setHeaderActions: headerActions => enqueueOperation(template => template.setHeaderActions(headerActions)),
    setNavigation: navigationController.setNavigation,
    setList: listController.setList,

    showAlert(alert) {
      alertCount += 1
      const id = alertCount
      // The library drops an alert whose priority is below that of the visible one.
      enqueueOperation(template => template.showAlert({ ...alert, id, priority: 'medium' }))
    },

    close() {
      isOpen = false
      navigationController.cancelRestart()
      removeInsetsListener()
    }
  }
}
