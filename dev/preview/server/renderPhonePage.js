import { readdirSync } from 'node:fs'
import path from 'node:path'

export const FONT_DIRECTORIES = ['assets/fonts', 'node_modules/@react-native-vector-icons/material-design-icons/fonts']

// As on Android, a font's family is its file name.
function renderFontFaces() {
  return FONT_DIRECTORIES.flatMap(directory => readdirSync(directory))
    .map(fileName => `@font-face { font-family: '${path.parse(fileName).name}'; src: url('/fonts/${fileName}') }`)
    .join('\n')
}

/** Returns the HTML document whose window is the phone's screen. */
export function renderPhonePage(backendSettings) {
  return `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1">
<title>Widepath</title>
<link rel="icon" href="data:,">
<link rel="stylesheet" href="/phone.css">
<style>${renderFontFaces()}</style>
<div id="root"></div>
<div id="system-bars"></div>
<script>window.backendSettings = ${JSON.stringify(backendSettings)}</script>
<script src="/bundle.js"></script>`
}
