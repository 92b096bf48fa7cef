import de from './locales/de.json'
import en from './locales/en.json'
import ja from './locales/ja.json'
import ru from './locales/ru.json'

export const resources = {
  de: { translation: de },
  en: { translation: en },
  ja: { translation: ja },
  ru: { translation: ru }
}
