import car from './locales/en/car.json'
import common from './locales/en/common.json'
import map from './locales/en/map.json'
import messages from './locales/en/messages.json'
import premium from './locales/en/premium.json'
import profile from './locales/en/profile.json'
import radio from './locales/en/radio.json'
import stations from './locales/en/stations.json'
import symbols from './locales/en/symbols.json'
import tracks from './locales/en/tracks.json'
import transmit from './locales/en/transmit.json'

export const resources = {
  en: {
    translation: {
      ...car,
      ...common,
      ...map,
      ...messages,
      ...premium,
      ...profile,
      ...radio,
      ...stations,
      ...symbols,
      ...tracks,
      ...transmit
    }
  }
}
