import en from './locales/en.json'

export const resources = { en: { translation: en } }
