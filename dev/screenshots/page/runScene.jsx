import { Dimensions } from 'react-native'

import { createSceneControls } from './createSceneControls'
import { waitUntilIdle } from './waitUntilIdle'
import { LANGUAGE_NAMES } from '../../../src/i18n'
import { startApp } from '../../../src/startApp'
import { checkPermissions } from '../../../src/store/permissions'
import { updateProfile } from '../../../src/store/profile'
import { requestRoute } from '../../../src/store/runtime'
import { updateSettings } from '../../../src/store/settings'
import { createFakeServices } from '../../fakes/createFakeServices'
import { createPreviewMap } from '../../preview/map'
import { GRANTED_PERMISSIONS, HOME_POSITION } from '../../preview/phone/presets'
import { renderRoot } from '../../preview/renderRoot'
import { createWorld } from '../../simulator/world'

// react-native-web has no font scale: phone.css enlarges the text, and layouts read the value from Dimensions.
function applyFontScale(fontScale) {
  document.body.style.setProperty('--font-scale', `${fontScale * 100}%`)
  Dimensions.get('window').fontScale = fontScale
}

function createSceneServices({ permissions, position = HOME_POSITION, device }, language) {
  if (!Object.hasOwn(LANGUAGE_NAMES, language)) {
    throw new RangeError(`--language must be one of ${Object.keys(LANGUAGE_NAMES)}, received "${language}"`)
  }
  const services = createFakeServices({
    permissions: { ...GRANTED_PERMISSIONS, ...permissions },
    position,
    device: { languageTags: [language], ...device }
  })
  return { ...services, map: createPreviewMap() }
}

function populateStationFeed(stationFeed) {
  const packets = createWorld({ startedAt: Date.now() }).getHistory()
  packets.forEach(({ line, receivedAt }) => stationFeed.receiveLine(line, receivedAt))
}

async function applyInitialState(store, { settings, profile, tab, route }) {
  await store.dispatch(checkPermissions())
  store.dispatch(updateSettings({ hasCompletedOnboarding: true, ...settings }))
  if (profile) store.dispatch(updateProfile(profile))
  if (tab) store.dispatch(requestRoute({ name: 'Tabs', params: { screen: tab } }))
  if (route) store.dispatch(requestRoute(route))
}

/** Starts the app on fake services and resolves once it shows `scene`. */
export async function runScene(scene, { language, fontScale }) {
  const services = createSceneServices(scene, language)
  if (scene.stations !== 'none') populateStationFeed(services.stationFeed)
  await scene.configure?.(services)

  const { store, whenStarted, App } = startApp(services)
  const controls = createSceneControls({ store, services })
  await whenStarted
  await applyInitialState(store, scene)
  await scene.arrange?.(controls)

  applyFontScale(fontScale)
  const { Root = App } = scene
  await renderRoot(() => <Root store={store} services={services} />)
  await waitUntilIdle()
  if (!scene.act) return

  await scene.act(controls)
  await waitUntilIdle()
}
