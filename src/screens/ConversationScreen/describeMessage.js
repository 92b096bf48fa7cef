import { joinDetails } from '../../ui/stations'

function describeStatus({ status, failureReason, retries }, t) {
  const count = retries + 1
  if (status === 'failed' && failureReason === 'noAck') return t('messages.status.noAnswer', { count })
  if (status === 'sent' && retries > 0) return t('messages.status.sentRepeatedly', { count })
  // One of two paths has exhausted its retries, and the other has not transmitted yet.
  if (status === 'queued' && retries > 0) return t('messages.status.stillQueued')
  return t(`messages.status.${status}`)
}

/** Returns the line under a bubble, such as "09:02 · Sent · repeated by Q3DIG". `formatId` maps each station id. */
export function describeMessage(message, { ownStationId, t, formatters, formatId = String }) {
  const time = formatters.formatTime(message.createdAt)
  const stationId = message.ownStationId === ownStationId ? null : formatId(message.ownStationId)
  if (message.direction === 'in') {
    const pathText = message.via === 'rf' && t('messages.status.rf')
    return joinDetails([time, pathText, stationId && t('messages.status.to', { stationId })])
  }

  const digipeaters = message.repeatedBy.map(formatId).join(', ')
  return joinDetails([
    time,
    stationId && t('messages.status.from', { stationId }),
    describeStatus(message, t),
    digipeaters && t('messages.status.repeatedBy', { digipeaters })
  ])
}

/** Returns a sentence on what the status of a message means. */
export function explainStatus({ status, failureReason, ownStationId }, t) {
  if (status === 'failed') return t(`transmit.failures.${failureReason}`)
  return t(`messages.details.${status}`, { stationId: ownStationId })
}
