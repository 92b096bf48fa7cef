import { spawn } from 'node:child_process'
import fs from 'node:fs'
import path from 'node:path'

/** Spawns `command` as the leader of a new process group, with its output in `logPath`. */
export function spawnProcessGroup(command, commandArguments, { logPath, ...options }) {
  fs.mkdirSync(path.dirname(logPath), { recursive: true })
  const logDescriptor = fs.openSync(logPath, 'w')
  const child = spawn(command, commandArguments, {
    ...options,
    detached: true,
    stdio: ['pipe', logDescriptor, logDescriptor]
  })
  fs.closeSync(logDescriptor)
  return child
}

export function isRunning(child) {
  return child.exitCode === null && child.signalCode === null
}

/** Kills the group whose leader is `processId`. A group that has exited is ignored. */
export function killProcessGroup(processId) {
  try {
    process.kill(-processId, 'SIGKILL')
  } catch (error) {
    if (error.code !== 'ESRCH') throw error
  }
}
