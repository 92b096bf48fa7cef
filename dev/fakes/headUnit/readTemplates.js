import { ICON_IMAGES } from '../../../src/car/templates/images.js'

const UNIT_SYMBOLS = { meters: 'm', kilometers: 'km', feet: 'ft', miles: 'mi' }

export function formatDistance({ value, unit }) {
  return `${value} ${UNIT_SYMBOLS[unit]}`
}

export function formatDuration(durationSec) {
  const minutes = Math.round(durationSec / 60)
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`
}

/** Fills the placeholders of a template's text, as a car does. */
export function formatText({ text, distance, duration }) {
  return text
    .replace('{distance}', () => formatDistance(distance))
    .replace('{duration}', () => formatDuration(duration))
}

/** The title of a button or, because the templates give an image button no label, the name of its icon. */
export function getButtonName({ title, image }) {
  return title ?? Object.keys(ICON_IMAGES).find(name => ICON_IMAGES[name] === image)
}

export function getHeaderActions({ map: { headerActions }, platform }) {
  if (!headerActions) return []
  const { android, ios } = headerActions
  return platform === 'ios' ? [...ios.leadingNavigationBarButtons, ...ios.trailingNavigationBarButtons] : android
}

export function getBackButton({ list: { headerActions }, platform }) {
  return platform === 'ios' ? headerActions.ios.backButton : headerActions.android.startHeaderAction
}

export function getCardLines({ title, text }) {
  return [title, text].filter(Boolean).flatMap(paragraph => paragraph.split('\n'))
}
