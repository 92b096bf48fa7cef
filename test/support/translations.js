import { resources } from '../../src/i18n/resources'

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/

function flattenEntries(group, keyPrefix) {
  return Object.entries(group).flatMap(([name, value]) =>
    typeof value === 'string' ? [[`${keyPrefix}${name}`, value]] : flattenEntries(value, `${keyPrefix}${name}.`)
  )
}

/** Returns the strings of `language` by their full keys, such as `{ 'tabs.map': 'Map' }`. */
export function getTextByKey(language) {
  return Object.fromEntries(flattenEntries(resources[language].translation, ''))
}

export function replacePluralSuffix(key, suffix) {
  return key.replace(PLURAL_SUFFIX_PATTERN, suffix)
}
