const MAX_MAP_BUTTON_COUNT = 4
const MAX_ANDROID_ACTION_COUNT = 4
const MAX_IOS_ACTION_COUNT_PER_SIDE = 2
const MAX_ROW_COUNT_BY_PLATFORM = { android: 6, ios: 12 }
const MAX_ANDROID_STEP_COUNT = 5
const MIN_IOS_RESTART_DELAY_MS = 300

/** Logs as well as throws: the app catches errors from the car, but a console error fails every test and screenshot. */
export function assertHostRule(isSatisfied, message) {
  if (isSatisfied) return
  console.error(`Head unit: ${message}`)
  throw new Error(message)
}

function assertCount(name, items, minCount, maxCount) {
  const isInRange = items.length >= minCount && items.length <= maxCount
  assertHostRule(isInRange, `${name} must have ${minCount} to ${maxCount} items, received ${items.length}`)
}

export function assertMapButtons(mapButtons) {
  assertCount('mapButtons', mapButtons, 1, MAX_MAP_BUTTON_COUNT)
  mapButtons.forEach((button, index) => assertHostRule(button.image, `mapButtons[${index}] must have an image`))
}

export function assertMapHeaderActions({ android, ios }) {
  assertCount('headerActions.android', android, 1, MAX_ANDROID_ACTION_COUNT)
  for (const side of ['leadingNavigationBarButtons', 'trailingNavigationBarButtons']) {
    assertCount(side, ios[side] ?? [], 0, MAX_IOS_ACTION_COUNT_PER_SIDE)
  }
}

export function assertList({ headerActions, sections }, platform) {
  assertHostRule(!Array.isArray(headerActions?.android), 'headerActions.android of a list must be an object')
  assertCount('sections.items', sections.items, 1, MAX_ROW_COUNT_BY_PLATFORM[platform])
}

export function assertStepCount(stepCount, platform) {
  const isAllowed = platform !== 'android' || stepCount <= MAX_ANDROID_STEP_COUNT
  assertHostRule(isAllowed, `Android Auto closes an app after ${MAX_ANDROID_STEP_COUNT} steps, received ${stepCount}`)
}

export function assertTripPoint({ name, travelEstimates: { distanceRemaining, timeRemaining } }) {
  assertHostRule(name, 'A trip point must have a name')
  assertHostRule(distanceRemaining.value >= 0, `distanceRemaining must not be negative: ${distanceRemaining.value}`)
  assertHostRule(timeRemaining?.seconds >= 0 && timeRemaining.timezone, 'timeRemaining needs seconds and timezone')
}

export function assertTripStart({ routeChoice }, { platform, idleDurationMs }) {
  assertHostRule(routeChoice.steps.length >= 2, 'routeChoice.steps must have an origin and a destination')
  routeChoice.steps.forEach(assertTripPoint)
  const isAllowed = platform !== 'ios' || idleDurationMs >= MIN_IOS_RESTART_DELAY_MS
  assertHostRule(isAllowed, `CarPlay crashes on a session that starts ${idleDurationMs} ms after the previous one`)
}

export function assertAlert({ id, primaryAction, durationMs, priority }) {
  assertHostRule(Number.isInteger(id), `id of an alert must be an integer, received ${id}`)
  assertHostRule(primaryAction && durationMs > 0 && priority, 'An alert needs primaryAction, durationMs and priority')
}
