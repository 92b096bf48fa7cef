import { i18n } from '../../i18n'
import { selectLanguage } from '../settings'

function getDayPeriod(timestamp) {
  const hour = new Date(timestamp).getHours()
  if (hour < 4 || hour >= 22) return 'night'
  if (hour < 12) return 'morning'
  return hour < 18 ? 'afternoon' : 'evening'
}

export function selectDefaultTrackName(state, startedAt) {
  const t = i18n.getFixedT(selectLanguage(state))
  return t(`tracks.defaultNames.${getDayPeriod(startedAt)}`)
}
