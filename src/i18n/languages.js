export const DEFAULT_LANGUAGE = 'en'

/** Each supported language under its own name, in the order of the language picker. */
export const LANGUAGE_NAMES = {
  de: 'Deutsch',
  en: 'English',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  nl: 'Nederlands',
  pt: 'Português',
  tr: 'Türkçe',
  ru: 'Русский',
  zh: '简体中文',
  ja: '日本語'
}

/** Returns the first supported language among BCP 47 tags in order of preference, such as `['pt-BR', 'en']`. */
export function findSupportedLanguage(languageTags) {
  const languages = languageTags.map(tag => tag.split('-')[0])
  return languages.find(language => language in LANGUAGE_NAMES) ?? DEFAULT_LANGUAGE
}
