import { createServer } from 'node:http'
import { json } from 'node:stream/consumers'

import { listenOnLoopback } from '../../loopback.js'

async function runCommand(commands, request) {
  const name = request.url.slice(1)
  if (!Object.hasOwn(commands, name)) throw new Error(`Unknown command ${name}`)
  // A web page cannot send this content type to another origin without a CORS preflight, which fails here.
  if (request.headers['content-type'] !== 'application/json') throw new Error('Content-Type must be application/json')
  return commands[name](...(await json(request)))
}

/** Serves each of `commands` as `POST /<name>`, with a JSON array of arguments as the body. */
export function startControlServer({ port, commands }) {
  async function handleRequest(request, response) {
    // A kept-alive connection can time out on this side just as a busy client reuses it.
    const headers = { 'Content-Type': 'application/json', Connection: 'close' }
    try {
      const result = await runCommand(commands, request)
      response.writeHead(200, headers).end(JSON.stringify({ result }))
    } catch (error) {
      response.writeHead(400, headers).end(JSON.stringify({ error: error.message }))
    }
  }

  return listenOnLoopback(createServer(handleRequest), port)
}
