import { renderSymbols } from './assets/renderSymbols.mjs'

await renderSymbols()
