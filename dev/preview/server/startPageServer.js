import express from 'express'
import { createServer } from 'node:http'

import { createBundler } from './createBundler.js'
import { encodeBasemapTile } from './encodeBasemapTile.js'
import { FONT_DIRECTORIES, renderPhonePage } from './renderPhonePage.js'
import { listenOnLoopback, LOOPBACK_HOST } from '../../loopback.js'

async function sendBasemapTile({ params }, response) {
  response.send(
    await encodeBasemapTile({ zoom: Number(params.zoom), column: Number(params.column), row: Number(params.row) })
  )
}

function buildErrorScript(error) {
  return `document.getElementById('root').innerText = ${JSON.stringify(error.message)}`
}

/**
 * Serves, on the loopback interface, the page `/phone`, which runs the bundle of `entryPath`.
 * Paths are relative to the working directory, which must be the project root.
 */
export async function startPageServer({ port, entryPath, isRebuiltOnReload, backendSettings = null }) {
  const bundler = await createBundler(entryPath)
  const fixedBundle = isRebuiltOnReload ? null : await bundler.buildBundle().finally(bundler.stop)

  async function sendBundle(_request, response) {
    response.type('js').send(fixedBundle ?? (await bundler.buildBundle().catch(buildErrorScript)))
  }

  const app = express()
    .get('/phone', (_request, response) => response.send(renderPhonePage(backendSettings)))
    .get('/bundle.js', sendBundle)
    .get('/basemap/:zoom/:column/:row', sendBasemapTile)
    .use('/fonts', ...FONT_DIRECTORIES.map(directory => express.static(directory)))
    .use(express.static('dev/preview/public'))
  const server = createServer(app).on('close', bundler.stop).on('error', bundler.stop)
  const listener = await listenOnLoopback(server, port)

  return { app, server, url: `http://${LOOPBACK_HOST}:${listener.port}`, stop: listener.stop }
}
