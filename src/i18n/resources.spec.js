import { LANGUAGE_NAMES } from './languages'
import { getTextByKey, replacePluralSuffix } from '../../test/support/translations'

// Matches {{interpolation}} and $t(nested.key).
const PLACEHOLDER_PATTERN = /\{\{.*?\}\}|\$t\(.*?\)/g

const englishTextByKey = getTextByKey('en')

function listPlaceholders(text) {
  return (text.match(PLACEHOLDER_PATTERN) ?? []).sort()
}

/** Returns the English keys, with each plural in the CLDR plural categories of `language`. */
function listRequiredKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions()
  const keys = Object.keys(englishTextByKey).flatMap(key =>
    pluralCategories.map(category => replacePluralSuffix(key, `_${category}`))
  )
  return [...new Set(keys)]
}

describe.each(Object.keys(LANGUAGE_NAMES))('locales/%s.json', language => {
  const textByKey = getTextByKey(language)
  const keys = Object.keys(textByKey).sort()

  it('has exactly the English keys, in the plural forms of its language', () => {
    expect(keys).toEqual(listRequiredKeys(language).sort())
  })

  it('has the placeholders of the English string in every string', () => {
    const placeholders = keys.map(key => [key, listPlaceholders(textByKey[key])])
    const expectedPlaceholders = keys.map(key => {
      const englishText = englishTextByKey[replacePluralSuffix(key, '_other')]
      return [key, listPlaceholders(englishText)]
    })

    expect(placeholders).toEqual(expectedPlaceholders)
  })

  it('has no empty string', () => {
    expect(keys.filter(key => textByKey[key].trim() === '')).toEqual([])
  })

  it('has no ASCII apostrophe or quotation mark', () => {
    expect(keys.filter(key => /['"]/.test(textByKey[key]))).toEqual([])
  })
})
