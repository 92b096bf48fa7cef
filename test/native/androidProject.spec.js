import { XMLParser, XMLValidator } from 'fast-xml-parser'
import { existsSync, readdirSync, readFileSync } from 'node:fs'

import { dependencies } from '../../package.json'

const SOURCE_DIRECTORY = 'android/app/src/main'
const XML_FILES = readdirSync(SOURCE_DIRECTORY, { recursive: true }).filter(filePath => filePath.endsWith('.xml'))

const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true })
const readManifest = filePath => parser.parse(readFileSync(filePath, 'utf8')).manifest
const getPermissions = manifest => manifest['uses-permission'] ?? []

const appManifest = readManifest(`${SOURCE_DIRECTORY}/AndroidManifest.xml`)

function getMergedPermissionNames() {
  const libraryManifests = Object.keys(dependencies)
    .map(packageName => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .map(readManifest)
  const permissions = [appManifest, ...libraryManifests].flatMap(getPermissions)
  const names = new Set(permissions.map(permission => permission.name))
  permissions.filter(permission => permission.node === 'remove').forEach(permission => names.delete(permission.name))
  return [...names].sort()
}

it.each(XML_FILES)('%s is well-formed', filePath => {
  expect(XMLValidator.validate(readFileSync(`${SOURCE_DIRECTORY}/${filePath}`, 'utf8'))).toBe(true)
})

it('requests only the listed permissions after merging the manifests of its npm dependencies', () => {
  expect(getMergedPermissionNames()).toEqual([
    'android.permission.ACCESS_BACKGROUND_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.BLUETOOTH',
    'android.permission.BLUETOOTH_ADMIN',
    'android.permission.BLUETOOTH_CONNECT',
    'android.permission.BLUETOOTH_SCAN',
    'android.permission.CHANGE_NETWORK_STATE',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_CONNECTED_DEVICE',
    'android.permission.FOREGROUND_SERVICE_LOCATION',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.VIBRATE',
    'android.permission.WAKE_LOCK',
    'androidx.car.app.ACCESS_SURFACE',
    'androidx.car.app.MAP_TEMPLATES',
    'androidx.car.app.NAVIGATION_TEMPLATES'
  ])
})

it('declares both types that the background adapter starts its service with', () => {
  expect(appManifest.application.service).toContainEqual({
    name: 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
    exported: 'false',
    foregroundServiceType: 'location|connectedDevice'
  })
})

it('disables cloud backup', () => {
  expect(appManifest.application.allowBackup).toBe('false')
})

it('has the notification icon that the adapters look up by name', () => {
  expect(existsSync(`${SOURCE_DIRECTORY}/res/drawable/ic_notification.xml`)).toBe(true)
})
