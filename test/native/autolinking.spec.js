import { execFileSync } from 'node:child_process'
import { readdirSync } from 'node:fs'

const LOCAL_MODULE_NAMES = readdirSync('modules').filter(name => !name.startsWith('.'))

const { dependencies } = JSON.parse(execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'config']))

it.each(LOCAL_MODULE_NAMES)('autolinks modules/%s on both platforms', name => {
  expect(dependencies[`widepath-${name}`].platforms).toMatchObject({
    ios: { podspecPath: expect.stringMatching(/\.podspec$/) },
    android: { packageInstance: expect.stringMatching(/^new \w+Package\(\)$/) }
  })
})
