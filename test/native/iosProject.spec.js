import { existsSync, readdirSync, readFileSync } from 'node:fs'
import plist from 'plist'
import { PNG } from 'pngjs'
import xcode from 'xcode'

import { version } from '../../package.json'

const LANGUAGES = ['de', 'en', 'es', 'fr', 'it', 'ja', 'nl', 'pt', 'ru', 'tr', 'zh-Hans']
const FONT_FILES = readdirSync('assets/fonts')

const readText = fileName => readFileSync(`ios/Widepath/${fileName}`, 'utf8')
const readPlist = fileName => plist.parse(readText(fileName))

const infoPlist = readPlist('Info.plist')
const project = xcode.project('ios/Widepath.xcodeproj/project.pbxproj').parseSync()

describe('Info.plist', () => {
  it('declares only the location and Bluetooth background modes', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['bluetooth-central', 'location'])
  })

  it('registers the icon font and every text font', () => {
    expect(infoPlist.UIAppFonts).toEqual(['MaterialDesignIcons.ttf', ...FONT_FILES])
  })

  it('lists the eleven languages', () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(LANGUAGES)
  })

  it.each(['Bluetooth', 'LocationAlways', 'LocationWhenInUse'])('has the keys that the %s handler requires', name => {
    const handlerPath = `node_modules/react-native-permissions/ios/${name}/RNPermissionHandler${name}.mm`
    const requiredKeys = readFileSync(handlerPath, 'utf8').match(/NS\w+UsageDescription/g)

    expect(Object.keys(infoPlist)).toEqual(expect.arrayContaining(requiredKeys))
  })

  it.each(LANGUAGES)('has every permission text in %s', language => {
    const entries = readText(`${language}.lproj/InfoPlist.strings`).matchAll(/^"(\w+)" = "[^"]+";$/gm)
    const translatedKeys = Array.from(entries, ([, key]) => key)

    expect(translatedKeys.sort()).toEqual(Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription')))
  })

  it.each(['UIWindowSceneSessionRoleApplication', 'CPTemplateApplicationSceneSessionRoleApplication'])(
    'names a scene delegate for %s that the car library defines',
    role => {
      const [{ UISceneDelegateClassName: className }] = infoPlist.UIApplicationSceneManifest.UISceneConfigurations[role]
      const source = readFileSync(`node_modules/@iternio/react-native-auto-play/ios/scenes/${className}.swift`, 'utf8')

      expect(source).toContain(`@objc(${className})`)
    }
  )
})

describe('Xcode project', () => {
  it('copies the fonts, permission texts and privacy manifest into the app', () => {
    const resourceNames = project.pbxResourcesBuildPhaseObj().files.map(file => file.comment.split(' ')[0])

    expect(resourceNames).toEqual(expect.arrayContaining([...FONT_FILES, 'InfoPlist.strings', 'PrivacyInfo.xcprivacy']))
  })

  it('references the permission texts of every language', () => {
    const group = project.getPBXVariantGroupByKey(project.findPBXVariantGroupKey({ name: 'InfoPlist.strings' }))

    expect(group.children.map(child => child.comment).sort()).toEqual(LANGUAGES)
  })

  it('has the version of package.json', () => {
    expect(project.getBuildProperty('MARKETING_VERSION', 'Release')).toBe(version)
  })

  it('overrides the entry file in Debug only', () => {
    expect(project.getBuildProperty('ENTRY_FILE', 'Debug')).toBe('dev/index.js')
    expect(project.getBuildProperty('ENTRY_FILE', 'Release')).toBeUndefined()
  })

  it('signs with an existing entitlements file', () => {
    expect(existsSync(`ios/${project.getBuildProperty('CODE_SIGN_ENTITLEMENTS', 'Release')}`)).toBe(true)
  })
})

describe('App Store requirements', () => {
  it('requests only the CarPlay navigation entitlement', () => {
    expect(readPlist('Widepath.entitlements')).toEqual({ 'com.apple.developer.carplay-maps': true })
  })

  it('declares no tracking', () => {
    expect(readPlist('PrivacyInfo.xcprivacy').NSPrivacyTracking).toBe(false)
  })

  it('has a 1024-pixel icon without an alpha channel', () => {
    const { width, alpha } = PNG.sync.read(readFileSync('ios/Widepath/Images.xcassets/AppIcon.appiconset/AppIcon.png'))

    expect({ width, alpha }).toEqual({ width: 1024, alpha: false })
  })
})
