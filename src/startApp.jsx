import { App } from './App'
import { startCar } from './car'
import { createStore } from './store'

/** Starts everything that runs without a phone screen, and returns the root component as `App`. */
export function startApp(services) {
  const { store, whenStarted } = createStore(services)
  return {
    store,
    whenStarted: whenStarted.then(() => startCar({ store, services })),
    App: () => <App store={store} services={services} />
  }
}
