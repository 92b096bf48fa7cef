/** `runningOptions` holds the options of the running service, or null. `start` rejects while `isStartRefused` is set. */
export function createFakeBackground() {
  const background = {
    runningOptions: null,
    isStartRefused: false,
    async start(options) {
      if (background.isStartRefused) throw new Error('Simulated refusal to start the background service')
      background.runningOptions = options
    },
    async stop() {
      background.runningOptions = null
    }
  }
  return background
}
