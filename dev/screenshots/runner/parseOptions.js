import { parseArgs } from 'node:util'

const THEMES = ['light', 'dark']

const ARGUMENT_OPTIONS = {
  theme: { type: 'string', default: THEMES.join() },
  language: { type: 'string', default: 'en' },
  size: { type: 'string', default: '390x844' },
  'font-scale': { type: 'string', default: '1' }
}

function parseTheme(text) {
  if (!THEMES.includes(text)) throw new RangeError(`--theme must be light or dark, received "${text}"`)
  return text
}

function parseSize(text) {
  const match = /^([1-9]\d{2,3})[x×]([1-9]\d{2,3})$/i.exec(text)
  if (!match) throw new RangeError(`--size must be WIDTHxHEIGHT, such as 320x568, received "${text}"`)
  return { width: Number(match[1]), height: Number(match[2]) }
}

function parseFontScale(text) {
  const fontScale = Number(text)
  if (!(fontScale >= 0.5 && fontScale <= 4))
    throw new RangeError(`--font-scale must be from 0.5 to 4, received "${text}"`)
  return fontScale
}

export function parseOptions(commandArguments) {
  const { values, positionals } = parseArgs({
    args: commandArguments,
    options: ARGUMENT_OPTIONS,
    allowPositionals: true
  })
  return {
    nameFilters: positionals,
    themes: values.theme.split(',').map(parseTheme),
    languages: values.language.split(','),
    size: parseSize(values.size),
    fontScale: parseFontScale(values['font-scale'])
  }
}
