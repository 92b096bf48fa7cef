import { createServer } from 'node:net'

import { assertPortsFree } from './assertPortsFree.js'
import { findFreePorts, listenOnLoopback } from '../../loopback.js'

let listener

beforeAll(async () => {
  listener = await listenOnLoopback(createServer())
})

afterAll(() => listener.stop())

it('accepts a free port', async () => {
  const { freePort } = await findFreePorts(['freePort'])

  await expect(assertPortsFree([freePort])).resolves.toBeUndefined()
})

it('names a port that is in use', async () => {
  await expect(assertPortsFree([listener.port])).rejects.toThrow(`Ports in use: ${listener.port}.`)
})
