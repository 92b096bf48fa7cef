import moment from 'moment'

/** Compares calendar days in the phone's time zone. */
export function isSameDay(firstTimestamp, secondTimestamp) {
  return moment(firstTimestamp).isSame(secondTimestamp, 'day')
}
