import { createAppStateService } from './appState'
import { createBackgroundService } from './background'
import { createDeviceService } from './device'
import { createLocationService } from './location'
import { createNetworkService } from './network'
import { createPermissionsService } from './permissions'
import { createStorageService } from './storage'

export function createDeviceServices() {
  const permissions = createPermissionsService()

  return {
    storage: createStorageService(),
    device: createDeviceService(),
    appState: createAppStateService(),
    network: createNetworkService(),
    permissions,
    location: createLocationService(),
    background: createBackgroundService({ permissions })
  }
}
