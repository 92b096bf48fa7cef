import express from 'express'

import { attachKissBridge } from './attachKissBridge.js'
import { loadLayerIndexes } from './encodeBasemapTile.js'
import { startEmulatorProxy } from './startEmulatorProxy.js'
import { startPageServer } from './startPageServer.js'

/** Serves the preview on the backend of `backendSettings`: with its frame and controls at `/`, alone at `/phone`. */
export async function startPreviewServer({ port, backendSettings, isRebuiltOnReload = true }) {
  // Indexing on the first tile request would stall the proxy while the map loads its first stations.
  await loadLayerIndexes()
  const emulatorProxy = await startEmulatorProxy(backendSettings)
  const pageServer = await startPageServer({
    port,
    entryPath: 'dev/preview/index.js',
    isRebuiltOnReload,
    backendSettings: emulatorProxy.settings
  }).catch(async error => {
    await emulatorProxy.stop()
    throw error
  })

  attachKissBridge(pageServer.server, backendSettings)
  pageServer.app.put('/network', express.json(), (request, response) => {
    emulatorProxy.setConnected(request.body.isConnected)
    response.sendStatus(204)
  })

  return { url: pageServer.url, stop: () => Promise.all([pageServer.stop(), emulatorProxy.stop()]) }
}
