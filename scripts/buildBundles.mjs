import { execFileSync } from 'node:child_process'
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs'
import path from 'node:path'

const BUNDLE_NAMES = { android: 'index.android.bundle', ios: 'main.jsbundle' }
const HERMESC_PATHS = { darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc', win32: 'win64-bin/hermesc.exe' }
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'bench']

function runMetro({ platform, scriptPath, sourceMapPath, outputDirectory }) {
  const options = {
    '--platform': platform,
    '--entry-file': 'index.js',
    '--dev': 'false',
    // As in the Gradle and Xcode builds, which leave optimization to hermesc.
    '--minify': 'false',
    '--bundle-output': scriptPath,
    '--sourcemap-output': sourceMapPath,
    '--assets-dest': outputDirectory
  }
  const cliArguments = ['node_modules/react-native/cli.js', 'bundle', ...Object.entries(options).flat()]
  execFileSync(process.execPath, cliArguments, { stdio: 'inherit' })
}

function isDevelopmentSource(sourcePath) {
  const [topDirectory] = path.relative(process.cwd(), sourcePath).split(path.sep)
  return DEVELOPMENT_DIRECTORIES.includes(topDirectory)
}

function assertNoDevelopmentSources(sourceMapPath) {
  const developmentSources = JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources.filter(isDevelopmentSource)
  if (developmentSources.length > 0) {
    throw new Error(`${sourceMapPath} lists development files:\n${developmentSources.join('\n')}`)
  }
}

function compileBytecode(scriptPath, bytecodePath) {
  const compilerPath = path.resolve('node_modules/hermes-compiler/hermesc', HERMESC_PATHS[process.platform])
  execFileSync(compilerPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, scriptPath], { stdio: 'inherit' })
}

function buildBundle(platform) {
  const outputDirectory = path.join('build', platform)
  const bytecodePath = path.join(outputDirectory, BUNDLE_NAMES[platform])
  const scriptPath = `${bytecodePath}.js`
  const sourceMapPath = `${scriptPath}.map`

  rmSync(outputDirectory, { recursive: true, force: true })
  mkdirSync(outputDirectory, { recursive: true })
  runMetro({ platform, scriptPath, sourceMapPath, outputDirectory })
  assertNoDevelopmentSources(sourceMapPath)
  compileBytecode(scriptPath, bytecodePath)

  console.log(`${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB`)
}

for (const platform of Object.keys(BUNDLE_NAMES)) buildBundle(platform)
