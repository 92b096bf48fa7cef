export * from '../../../dev/preview/phone/presets.js'
export { launchApp } from './launchApp.js'
