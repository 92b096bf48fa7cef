// Stands in for react-native-nitro-modules, so that the JavaScript of react-native-auto-play runs unchanged.
// Its hybrid objects pass what the native code would receive to the simulated head unit.
import { createFakeAutoPlay } from '../../../dev/fakes/headUnit/createFakeAutoPlay'

const templateById = new Map()
let autoPlay

const getMap = () => templateById.get('AutoPlayRoot')

const HYBRID_OBJECTS = {
  AutoPlay: {
    isConnected: () => autoPlay.HybridAutoPlay.isConnected(),
    addListener: (eventName, callback) => autoPlay.HybridAutoPlay.addListener(eventName, callback),
    addSafeAreaInsetsListener: (name, callback) => autoPlay.HybridAutoPlay.addSafeAreaInsetsListener(name, callback),
    setRootTemplate: id => templateById.get(id).setRootTemplate(),
    pushTemplate: id => templateById.get(id).push(),
    popToRootTemplate: () => autoPlay.HybridAutoPlay.popToRootTemplate()
  },
  MapTemplate: {
    createMapTemplate: config => templateById.set(config.id, new autoPlay.MapTemplate(config)),
    setTemplateMapButtons: (_id, buttons) => getMap().setMapButtons(buttons),
    showNavigationAlert: (_id, alert) => getMap().showAlert(alert),
    startNavigation: (_id, trip) => getMap().startNavigation(trip),
    updateTravelEstimates: (_id, steps) => getMap().updateTravelEstimates(steps),
    updateManeuvers: (_id, maneuver) => getMap().updateManeuvers(maneuver),
    stopNavigation: () => getMap().stopNavigation()
  },
  ListTemplate: {
    createListTemplate: config =>
      templateById.set(config.id, new autoPlay.ListTemplate({ ...config, sections: config.sections[0] })),
    updateListTemplateSections: (id, sections) => templateById.get(id).updateSections(sections[0])
  }
}

// The dashboard and cluster objects, which the app does not use, get listeners when the library is imported.
const UNUSED_HYBRID_OBJECT = { addListener: () => {} }

export const NitroModules = { createHybridObject: name => HYBRID_OBJECTS[name] ?? UNUSED_HYBRID_OBJECT }

export function attachHeadUnit(headUnit) {
  autoPlay = createFakeAutoPlay(headUnit)
}
