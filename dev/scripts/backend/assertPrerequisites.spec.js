import { assertPrerequisites } from './assertPrerequisites.js'

const COMPLETE_SYSTEM = { nodeVersion: '22.3.0', javaVersion: '17.0.15', hasFirebaseCli: true }

it('accepts a system with every program', () => {
  expect(() => assertPrerequisites(COMPLETE_SYSTEM)).not.toThrow()
})

it.each([
  [{ nodeVersion: '20.9.0' }, 'Node 20.19.4 or later is required, found 20.9.0.'],
  [{ javaVersion: '1.8.0' }, 'Java 11 or later is required on PATH, found 1.8.0.'],
  [{ javaVersion: null }, 'Java 11 or later is required on PATH, found none.'],
  [{ hasFirebaseCli: false }, 'The Firebase CLI is required on PATH: npm install --global firebase-tools@14']
])('reports %o in one line', (systemChange, expectedMessage) => {
  expect(() => assertPrerequisites({ ...COMPLETE_SYSTEM, ...systemChange })).toThrow(new Error(expectedMessage))
})
