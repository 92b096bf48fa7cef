import { format } from 'node:util'

// Printed by libraries, whatever the app does.
const LIBRARY_MESSAGE_PATTERNS = [
  // Chromium's software renderer
  /GL Driver Message/,
  // maplibre-gl, while an image is being decoded
  /^Image ".*" could not be loaded/,
  // react-native-web, about APIs that are current on a phone
  /^BackHandler is not supported on web/,
  /^Animated: `useNativeDriver` is not supported/,
  /^(props\.pointerEvents|TouchableWithoutFeedback|Image: style\.\w+) is deprecated/,
  /^"(shadow|textShadow)\*" style props are deprecated/,
  // react-native-reanimated
  /Reduced motion setting is enabled/,
  // react-native-modal
  /^Accessing element\.ref was removed/,
  // react-native-svg-charts passes its own props to SVG elements
  /`(animate|animationDuration|renderPlaceholder)`/
]

async function formatMessage(message) {
  if (!message.text().includes('%s')) return message.text()
  const values = await Promise.all(message.args().map(argument => argument.jsonValue())).catch(() => [message.text()])
  return format(...values)
}

/**
 * Records the uncaught errors, console errors and warnings of the app's own code.
 * The returned function resolves with the texts recorded since its previous call.
 */
export function collectConsoleErrors(page) {
  const pendingTexts = []
  page.on('pageerror', error => pendingTexts.push(error.stack || error.message))
  page.on('console', message => {
    if (['error', 'warning'].includes(message.type())) pendingTexts.push(formatMessage(message))
  })

  return async function drainConsoleErrors() {
    const texts = new Set(await Promise.all(pendingTexts.splice(0)))
    return [...texts].filter(text => !LIBRARY_MESSAGE_PATTERNS.some(pattern => pattern.test(text)))
  }
}
