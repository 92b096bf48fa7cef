import { spawnSync } from 'node:child_process'
import { readFileSync } from 'node:fs'

const MIN_JAVA_VERSION = '11'

function isAtLeast(version, minVersion) {
  return version.localeCompare(minVersion, 'en', { numeric: true }) >= 0
}

function inspectSystem() {
  const javaOutput = spawnSync('java', ['-version'], { encoding: 'utf8' }).stderr
  return {
    nodeVersion: process.versions.node,
    javaVersion: javaOutput?.match(/version "([\d.]+)/)?.[1] ?? null,
    hasFirebaseCli: spawnSync('command -v firebase', { shell: true }).status === 0
  }
}

/** Throws an error with one line for each program that the backend needs and the system lacks. */
export function assertPrerequisites({ nodeVersion, javaVersion, hasFirebaseCli } = inspectSystem()) {
  const minNodeVersion = JSON.parse(readFileSync('package.json', 'utf8')).engines.node.replace('>=', '')
  const problems = []
  if (!isAtLeast(nodeVersion, minNodeVersion)) {
    problems.push(`Node ${minNodeVersion} or later is required, found ${nodeVersion}.`)
  }
  if (!javaVersion || !isAtLeast(javaVersion, MIN_JAVA_VERSION)) {
    problems.push(`Java ${MIN_JAVA_VERSION} or later is required on PATH, found ${javaVersion ?? 'none'}.`)
  }
  if (!hasFirebaseCli) problems.push('The Firebase CLI is required on PATH: npm install --global firebase-tools@14')
  if (problems.length > 0) throw new Error(problems.join('\n'))
}
