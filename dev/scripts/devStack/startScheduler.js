import { MINUTE_MS } from '@widepath/domain'

import { getFunctionsEnvironment } from '../backend/environment.js'

/** Runs the scheduled functions in this process every minute, because the Functions emulator never triggers them. */
export async function startScheduler(settings) {
  // The entry point reads the environment when it is imported.
  Object.assign(process.env, getFunctionsEnvironment(settings))
  const { superviseOutbox, superviseRelay } = await import('../../functions/index.js')

  const timer = setInterval(() => {
    Promise.all([superviseRelay.run(), superviseOutbox.run()]).catch(error => {
      console.error(`A scheduled function failed: ${error.message}`)
    })
  }, MINUTE_MS)
  return { stop: () => clearInterval(timer) }
}
