import { findSupportedLanguage } from './languages'

describe('findSupportedLanguage', () => {
  it.each([
    [['pt-BR'], 'pt'],
    [['zh-Hans-CN'], 'zh'],
    [['pl-PL', 'de-DE'], 'de'],
    [['ar-EG'], 'en']
  ])('maps %j to %s', (languageTags, expectedLanguage) => {
    expect(findSupportedLanguage(languageTags)).toBe(expectedLanguage)
  })
})
