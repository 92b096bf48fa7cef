import { runCarSession } from './runCarSession'

/** Serves CarPlay and Android Auto for the life of the process. It needs the started store, but no phone screen. */
export function startCar({ store, services }) {
  let endSession = null
  services.car.subscribe(isConnected => {
    endSession?.()
    endSession = isConnected ? runCarSession({ store, services }) : null
  })
}
