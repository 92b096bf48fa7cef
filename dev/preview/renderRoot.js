import { AppRegistry } from 'react-native'

/** Renders `Component` into the DOM element `rootTag`, once the fonts are loaded: a phone has them from the start. */
export async function renderRoot(Component, rootTag = document.getElementById('root')) {
  await Promise.all([...document.fonts].map(font => font.load()))
  AppRegistry.registerComponent(rootTag.id, () => Component)
  AppRegistry.runApplication(rootTag.id, { rootTag })
}
