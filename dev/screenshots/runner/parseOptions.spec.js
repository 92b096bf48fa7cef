import { parseOptions } from './parseOptions.js'

describe('parseOptions', () => {
  it('defaults to both themes in English at 390x844', () => {
    expect(parseOptions([])).toEqual({
      nameFilters: [],
      themes: ['light', 'dark'],
      languages: ['en'],
      size: { width: 390, height: 844 },
      fontScale: 1
    })
  })

  it('reads name filters and options', () => {
    const commandLine = 'map lists --theme dark --language de,ja --size 320x568 --font-scale 2'

    expect(parseOptions(commandLine.split(' '))).toEqual({
      nameFilters: ['map', 'lists'],
      themes: ['dark'],
      languages: ['de', 'ja'],
      size: { width: 320, height: 568 },
      fontScale: 2
    })
  })

  it.each([
    ['--theme', 'sepia', '--theme must be light or dark, received "sepia"'],
    ['--size', '320', '--size must be WIDTHxHEIGHT, such as 320x568, received "320"'],
    ['--font-scale', '200%', '--font-scale must be from 0.5 to 4, received "200%"']
  ])('rejects %s %s', (option, value, expectedMessage) => {
    expect(() => parseOptions([option, value])).toThrow(expectedMessage)
  })
})
