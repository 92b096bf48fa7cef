import { spawnSync } from 'node:child_process'
import os from 'node:os'
import path from 'node:path'

const DEBIAN_PACKAGE_BY_PROGRAM = {
  unshare: 'util-linux',
  ip: 'iproute2',
  direwolf: 'direwolf',
  gen_packets: 'direwolf',
  decode_aprs: 'direwolf',
  gpsbabel: 'gpsbabel'
}

// Debian installs `ip` in a directory that is only on root's PATH.
const ENVIRONMENT = { ...process.env, PATH: `${process.env.PATH}:/usr/sbin:/sbin` }

function exitWithError(message) {
  console.error(message)
  process.exit(1)
}

function isInstalled(program) {
  return spawnSync(`command -v ${program}`, { shell: true, env: ENVIRONMENT }).status === 0
}

// Dire Wolf listens on every interface, so it runs in a network namespace that has only the loopback interface.
function runInNetworkNamespace(command, options) {
  const unshareOptions = process.getuid() === 0 ? ['--net'] : ['--net', '--map-root-user']
  const shellCommand = ['sh', '-c', 'ip link set lo up && exec "$@"', 'sh', ...command]
  return spawnSync('unshare', [...unshareOptions, ...shellCommand], { env: ENVIRONMENT, ...options })
}

function checkPrerequisites() {
  if (process.platform !== 'linux') exitWithError(`The interop tests require Linux, found ${process.platform}.`)

  const missingProgram = Object.keys(DEBIAN_PACKAGE_BY_PROGRAM).find(program => !isInstalled(program))
  if (missingProgram) {
    exitWithError(
      `${missingProgram} is required on PATH (Debian package ${DEBIAN_PACKAGE_BY_PROGRAM[missingProgram]}).`
    )
  }

  const { status, stderr } = runInNetworkNamespace(['true'], { encoding: 'utf8' })
  if (status !== 0) exitWithError(`The interop tests require a network namespace: ${stderr.trim()}`)
}

function runJest() {
  // Every user has uid 0 in the namespace, so Jest's default would be root's cache directory.
  const cacheDirectory = path.join(os.tmpdir(), `widepath-interop-${process.getuid()}`)
  const jestOptions = ['--config=test/interop/jest.config.js', `--cacheDirectory=${cacheDirectory}`, '--runInBand']
  return runInNetworkNamespace(['jest', ...jestOptions, ...process.argv.slice(2)], { stdio: 'inherit' }).status ?? 1
}

checkPrerequisites()
process.exitCode = runJest()
