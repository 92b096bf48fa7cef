import { Platform } from 'react-native'
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  requestMultiple,
  requestNotifications
} from 'react-native-permissions'

import { createFakePermissions } from '../../dev/fakes/device/permissions'
import { createPermissionsService } from '../../src/services/device/permissions'

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'))

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION'
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION'
const PERMISSION_NAMES = ['location', 'backgroundLocation', 'notifications', 'bluetooth']

function createAdapter({ platform = 'android', apiLevel = 36, promptResult = 'granted' }) {
  jest.replaceProperty(Platform, 'OS', platform)
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel)

  const resultByPermission = new Map()
  const checkOne = permission => resultByPermission.get(permission) ?? 'denied'
  function requestOne(permission) {
    resultByPermission.set(permission, promptResult)
    return promptResult
  }
  const getResults = (group, getResult) =>
    Object.fromEntries(group.map(permission => [permission, getResult(permission)]))

  checkMultiple.mockImplementation(async group => getResults(group, checkOne))
  requestMultiple.mockClear().mockImplementation(async group => getResults(group, requestOne))
  checkNotifications.mockImplementation(async () => ({ status: checkOne('notifications') }))
  requestNotifications.mockImplementation(async () => ({ status: requestOne('notifications') }))
  return createPermissionsService()
}

const getRequestedGroups = () => requestMultiple.mock.calls.map(([group]) => group)

describe.each([
  ['iOS adapter', promptResult => createAdapter({ platform: 'ios', promptResult })],
  ['Android adapter', promptResult => createAdapter({ promptResult })],
  ['fake', promptResult => Object.assign(createFakePermissions(), { promptResult })]
])('permissions %s', (_name, createPermissions) => {
  it.each(PERMISSION_NAMES)('reports %s as requestable before any prompt', async name => {
    expect(await createPermissions('granted').check(name)).toBe('requestable')
  })

  it.each(PERMISSION_NAMES)('reports %s as granted after an accepted prompt', async name => {
    const permissions = createPermissions('granted')

    expect(await permissions.request(name)).toBe('granted')
    expect(await permissions.check(name)).toBe('granted')
  })

  it.each(PERMISSION_NAMES)('resolves a permanently denied request for %s as blocked', async name => {
    expect(await createPermissions('blocked').request(name)).toBe('blocked')
  })
})

describe('iOS', () => {
  it('reports Bluetooth as granted when the prompt is accepted with Bluetooth off', async () => {
    const permissions = createAdapter({ platform: 'ios', promptResult: 'unavailable' })
    checkMultiple.mockResolvedValue({ 'ios.permission.BLUETOOTH': 'granted' })

    expect(await permissions.request('bluetooth')).toBe('granted')
  })
})

describe('Android', () => {
  it.each([
    ['bluetooth', 30, [[FINE_LOCATION]]],
    ['bluetooth', 31, [['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']]],
    ['location', 31, [[FINE_LOCATION, COARSE_LOCATION]]],
    ['backgroundLocation', 29, [[FINE_LOCATION, COARSE_LOCATION], ['android.permission.ACCESS_BACKGROUND_LOCATION']]]
  ])('requests the system permissions for %s at API level %i', async (name, apiLevel, expectedGroups) => {
    await createAdapter({ apiLevel }).request(name)

    expect(getRequestedGroups()).toEqual(expectedGroups)
  })

  it('grants background location with location below API level 29', async () => {
    const permissions = createAdapter({ apiLevel: 28 })

    await permissions.request('location')

    expect(await permissions.check('backgroundLocation')).toBe('granted')
  })

  it('does not request background location after location is denied', async () => {
    await createAdapter({ promptResult: 'denied' }).request('backgroundLocation')

    expect(getRequestedGroups()).toEqual([[FINE_LOCATION, COARSE_LOCATION]])
  })

  it('reports approximate location as granted', async () => {
    const permissions = createAdapter({})
    checkMultiple.mockResolvedValue({ [FINE_LOCATION]: 'denied', [COARSE_LOCATION]: 'granted' })

    expect(await permissions.check('location')).toBe('granted')
  })

  it('reports disabled notifications as blocked below API level 33', async () => {
    expect(await createAdapter({ apiLevel: 32 }).check('notifications')).toBe('blocked')
  })

  it("opens the app's page in the system settings", async () => {
    await createAdapter({}).openSettings()

    expect(openSettings).toHaveBeenCalledWith('application')
  })
})
