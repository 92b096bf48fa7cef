import { CAR_POSITION } from './carFixtures'
import { createCarDriver, waitForCar } from './createCarDriver'
import { createFakeStatusSource } from '../../../dev/fakes/device/statusSource'
import { startCar } from '../../../src/car'
import { addFollow } from '../../../src/store/follows'
import { createTestStore } from '../createTestStore'

/**
 * Starts the app from a connected car, with the phone locked and no React tree. `stations` are on the server.
 * The remaining options go to createTestStore.
 */
export async function startTestCar({ platform = 'android', stations = [], followedIds = [], ...storeOptions } = {}) {
  const { store, services } = await createTestStore({
    permissions: { location: 'granted' },
    position: CAR_POSITION,
    services: { appState: createFakeStatusSource(false) },
    ...storeOptions
  })
  const { headUnit } = services.car
  services.stationFeed.setStations(stations)
  followedIds.forEach(stationId => store.dispatch(addFollow(stationId)))

  headUnit.connect({ platform })
  startCar({ store, services })
  await waitForCar()

  return {
    store,
    services,
    headUnit,
    car: createCarDriver(headUnit),
    reportStation(station) {
      services.stationFeed.setStations([station])
      return waitForCar()
    },
    driveTo(position) {
      services.location.emitFix(position)
      return waitForCar()
    }
  }
}
