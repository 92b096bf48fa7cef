/**
 * Returns `enqueueTask(task)`, which calls `task` once every earlier task has finished and passes on its result.
 * A task that fails does not stop the later ones.
 */
export function createSerialQueue() {
  let whenIdle = Promise.resolve()
  return function enqueueTask(task) {
    const result = whenIdle.then(() => task())
    whenIdle = result.catch(() => {})
    return result
  }
}
