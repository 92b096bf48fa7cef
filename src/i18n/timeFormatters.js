import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@widepath/domain'
import moment from 'moment'
// Metro cannot resolve the dynamic require with which moment loads a locale.
import 'moment/locale/de'
import 'moment/locale/es'
import 'moment/locale/fr'
import 'moment/locale/it'
import 'moment/locale/ja'
import 'moment/locale/nl'
import 'moment/locale/pt-br'
import 'moment/locale/ru'
import 'moment/locale/tr'
import 'moment/locale/zh-cn'

import { DEFAULT_LANGUAGE } from './languages'

// In Intl and in the translations, `pt` is Brazilian Portuguese and `zh` is Simplified Chinese.
const MOMENT_LOCALE_BY_LANGUAGE = { pt: 'pt-br', zh: 'zh-cn' }

// Each locale import also sets moment's global locale.
moment.locale(DEFAULT_LANGUAGE)

const padTwoDigits = value => String(value).padStart(2, '0')

function splitDuration(durationMs) {
  return {
    hours: Math.floor(durationMs / HOUR_MS),
    minutes: Math.floor((durationMs % HOUR_MS) / MINUTE_MS),
    seconds: Math.floor((durationMs % MINUTE_MS) / SECOND_MS)
  }
}

export function createTimeFormatters({ language, t }) {
  const momentLocale = MOMENT_LOCALE_BY_LANGUAGE[language] ?? language
  const dayFormat = new Intl.DateTimeFormat(language, { day: 'numeric', month: 'short' })
  const createMoment = timestamp => moment(timestamp).locale(momentLocale)

  /** "4 minutes ago" */
  function formatRelativeTime(timestamp, now) {
    return createMoment(Math.min(timestamp, now)).from(now)
  }

  /** "4 min ago" */
  function formatShortRelativeTime(timestamp, now) {
    const ageMs = now - timestamp
    if (ageMs < MINUTE_MS) return t('time.justNow')
    if (ageMs < HOUR_MS) return t('time.minutesAgo', { minutes: Math.floor(ageMs / MINUTE_MS) })
    if (ageMs < DAY_MS) return t('time.hoursAgo', { hours: Math.floor(ageMs / HOUR_MS) })
    return t('time.daysAgo', { count: Math.floor(ageMs / DAY_MS) })
  }

  /** "09:37", in local time */
  function formatTime(timestamp) {
    const date = new Date(timestamp)
    return `${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`
  }

  /** "09:37:05", in local time */
  function formatTimeWithSeconds(timestamp) {
    return `${formatTime(timestamp)}:${padTwoDigits(new Date(timestamp).getSeconds())}`
  }

  /** "Today", "Yesterday", "Jan 2" or "Jan 2, 2026" */
  function formatDay(timestamp, now) {
    const day = createMoment(timestamp)
    if (day.isSame(now, 'day')) return t('time.today')
    if (day.isSame(moment(now).subtract(1, 'day'), 'day')) return t('time.yesterday')
    return day.isSame(now, 'year') ? dayFormat.format(timestamp) : day.format('ll')
  }

  /** "3 h 05 min", "30 min", "1 min 30 s" or "45 s" */
  function formatDuration(durationMs) {
    const { hours, minutes, seconds } = splitDuration(durationMs)
    if (hours > 0 && minutes > 0) return t('time.hoursMinutes', { hours, minutes: padTwoDigits(minutes) })
    if (hours > 0) return t('time.hours', { hours })
    if (minutes > 0 && seconds > 0) return t('time.minutesSeconds', { minutes, seconds: padTwoDigits(seconds) })
    return minutes > 0 ? t('time.minutes', { minutes }) : t('time.seconds', { seconds })
  }

  /** "1:42:07" */
  function formatElapsedTime(durationMs) {
    const { hours, minutes, seconds } = splitDuration(durationMs)
    return `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`
  }

  return {
    formatRelativeTime,
    formatShortRelativeTime,
    formatTime,
    formatTimeWithSeconds,
    formatDay,
    formatDuration,
    formatElapsedTime
  }
}
