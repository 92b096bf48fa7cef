import { renderAppIcons } from './assets/renderAppIcons.mjs'
import { renderCarImages } from './assets/renderCarImages.mjs'
import { renderSymbols } from './assets/renderSymbols.mjs'

await renderSymbols()
await renderAppIcons()
await renderCarImages()
