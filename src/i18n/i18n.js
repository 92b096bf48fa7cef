// Hermes has no Intl.PluralRules, and i18next caches its incorrect fallback: the polyfill must load first.
import 'intl-pluralrules'

import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'

import { DEFAULT_LANGUAGE } from './languages'
import { resources } from './resources'

export const i18n = createInstance()

i18n.use(initReactI18next).init({
  resources,
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  interpolation: { escapeValue: false }
})
