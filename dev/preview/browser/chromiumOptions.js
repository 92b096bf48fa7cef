import { existsSync } from 'node:fs'
import path from 'node:path'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

const CHROMIUM_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-gpu',
  '--disable-quic',
  '--disable-sync',
  '--enable-unsafe-swiftshader',
  '--font-render-hinting=none',
  '--no-first-run'
]

function listCandidatePaths({ CHROMIUM_PATH, PATH = '' }) {
  if (CHROMIUM_PATH) return [CHROMIUM_PATH]
  return PATH.split(path.delimiter).flatMap(directory => EXECUTABLE_NAMES.map(name => path.join(directory, name)))
}

/** Returns Playwright's launch options for the installed Chromium. */
export function getChromiumOptions() {
  const executablePath = listCandidatePaths(process.env).find(existsSync)
  if (!executablePath) {
    throw new Error('Chromium not found: put chromium on PATH, or set CHROMIUM_PATH to its executable.')
  }
  return { executablePath, args: CHROMIUM_ARGUMENTS }
}
