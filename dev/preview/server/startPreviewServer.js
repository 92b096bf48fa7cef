import express from 'express'
import { once } from 'node:events'

import { createBundler } from './createBundler.js'
import { encodeBasemapTile } from './encodeBasemapTile.js'
import { FONT_DIRECTORIES, renderPhonePage } from './renderPhonePage.js'

const HOST = '127.0.0.1'

function sendBasemapTile({ params }, response) {
  response.send(
    encodeBasemapTile({ zoom: Number(params.zoom), column: Number(params.column), row: Number(params.row) })
  )
}

function buildErrorScript(error) {
  return `document.getElementById('root').innerText = ${JSON.stringify(error.message)}`
}

/**
 * Serves the preview on the loopback interface: the frame and its controls at `/`, the app alone at `/phone`.
 * Paths are relative to the working directory, which must be the project root.
 */
export async function startPreviewServer({
  port = 0,
  backendSettings = null,
  entryPath = 'dev/preview/index.js',
  isRebuiltOnReload = true
}) {
  const bundler = await createBundler(entryPath)
  const fixedBundle = isRebuiltOnReload ? null : await bundler.buildBundle().finally(bundler.stop)

  async function sendBundle(_request, response) {
    response.type('js').send(fixedBundle ?? (await bundler.buildBundle().catch(buildErrorScript)))
  }

  const server = express()
    .get('/phone', (_request, response) => response.send(renderPhonePage(backendSettings)))
    .get('/bundle.js', sendBundle)
    .get('/basemap/:zoom/:column/:row', sendBasemapTile)
    .use('/fonts', ...FONT_DIRECTORIES.map(directory => express.static(directory)))
    .use(express.static('dev/preview/public'))
    .listen(port, HOST)
  await once(server, 'listening')

  async function stop() {
    server.close()
    server.closeAllConnections()
    await bundler.stop()
  }

  return { url: `http://${HOST}:${server.address().port}`, stop }
}
