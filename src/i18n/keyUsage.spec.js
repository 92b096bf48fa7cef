import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

import english from './locales/en.json'
import { getTextByKey, replacePluralSuffix } from '../../test/support/translations'

const SOURCE_DIRECTORY = path.join(process.cwd(), 'src')
const TOP_LEVEL_KEYS = Object.keys(english).join('|')
// The string literal in t('…').
const CALL_ARGUMENT_PATTERN = /\bt\('(.+?)'/g
// Any string or template literal that starts with a top-level key, such as messageKey: 'common.copied'.
const KEY_LITERAL_PATTERN = new RegExp(`['\`]((?:${TOP_LEVEL_KEYS})\\.[\\w.*]+)['\`]`, 'g')
const TEMPLATE_EXPRESSION_PATTERN = /\$\{.+?\}/g
const WILDCARD = '*'

function readAppSource() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(fileName => /\.jsx?$/.test(fileName) && !fileName.includes('.spec.'))
    .map(fileName => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .join('\n')
}

/** Returns the keys in `source` with a wildcard for each template expression, such as 'settings.themes.*'. */
function listKeyReferences(source) {
  const wildcardSource = source.replace(TEMPLATE_EXPRESSION_PATTERN, WILDCARD)
  const matches = [...wildcardSource.matchAll(CALL_ARGUMENT_PATTERN), ...wildcardSource.matchAll(KEY_LITERAL_PATTERN)]
  return [...new Set(matches.map(([, reference]) => reference))]
}

/** True if `reference` names `key` or a group that contains it. */
function isReferenceToKey(reference, key) {
  const keySegments = key.split('.')
  return reference.split('.').every((segment, index) => segment === WILDCARD || segment === keySegments[index])
}

describe('locales/en.json', () => {
  const keys = Object.keys(getTextByKey('en')).map(key => replacePluralSuffix(key, ''))
  const references = listKeyReferences(readAppSource())

  it('defines every key that the source references', () => {
    const undefinedKeys = references.filter(reference => !keys.some(key => isReferenceToKey(reference, key)))

    expect(undefinedKeys).toEqual([])
  })

  it('has no key that the source does not reference', () => {
    const unusedKeys = keys.filter(key => !references.some(reference => isReferenceToKey(reference, key)))

    expect(unusedKeys).toEqual([])
  })
})
