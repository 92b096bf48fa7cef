import { defineListTemplate } from './defineListTemplate.js'
import { defineMapTemplate } from './defineMapTemplate.js'

/** The part of react-native-auto-play that the app uses, acting on `headUnit`. */
export function createFakeAutoPlay(headUnit) {
  function subscribeToField(fieldName, onChange) {
    return headUnit.subscribe((state, previousState) => {
      if (state[fieldName] !== previousState[fieldName]) onChange(state[fieldName])
    })
  }

  const HybridAutoPlay = {
    isConnected: () => headUnit.getState().isConnected,

    addListener(eventName, callback) {
      const isConnectListener = eventName === 'didConnect'
      if (isConnectListener && headUnit.getState().isConnected) callback()
      return subscribeToField('isConnected', isConnected => isConnected === isConnectListener && callback())
    },

    addSafeAreaInsetsListener(_moduleName, callback) {
      callback(headUnit.getState().insets)
      return subscribeToField('insets', callback)
    },

    async popToRootTemplate() {
      const { list } = headUnit.getState()
      headUnit.updateState({ list: null })
      list?.onPopped()
    }
  }

  return {
    AutoPlayModules: { AutoPlayRoot: 'AutoPlayRoot' },
    HybridAutoPlay,
    ListTemplate: defineListTemplate(headUnit),
    MapTemplate: defineMapTemplate(headUnit)
  }
}
