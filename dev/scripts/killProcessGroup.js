/** Kills a process that was spawned as `detached`, with its descendants. A group that has exited is ignored. */
export function killProcessGroup(processId) {
  try {
    process.kill(-processId, 'SIGKILL')
  } catch (error) {
    if (error.code !== 'ESRCH') throw error
  }
}
