import { renderAppIcons } from './assets/renderAppIcons.mjs'
import { renderSymbols } from './assets/renderSymbols.mjs'

await renderSymbols()
await renderAppIcons()
