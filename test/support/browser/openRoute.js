import { requestRoute } from '../../../src/store/runtime'

/** Opens the screen `{ name, params }` of a launched app directly. */
export async function openRoute(app, route) {
  await app.page.evaluate(action => window.widepath.store.dispatch(action), requestRoute(route))
}
