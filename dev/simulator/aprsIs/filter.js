import { distanceBetween } from 'geofire-common'

function isWithinRange({ position }, [lat, lon, radiusKm]) {
  if (!position) return false
  return distanceBetween([position.lat, position.lon], [Number(lat), Number(lon)]) <= Number(radiusKm)
}

/** The implemented subset of the APRS-IS filter terms: range, prefix, budlist and the message type. */
const TERM_MATCHERS = new Map([
  ['r', isWithinRange],
  ['p', (packet, prefixes) => prefixes.some(prefix => packet.sourceCallsign.startsWith(prefix))],
  ['b', (packet, stationIds) => stationIds.includes(packet.sourceCallsign)],
  ['t', (packet, [typeLetters = '']) => typeLetters.includes('m') && packet.type === 'message']
])

function matchesTerm(packet, term) {
  const [name, ...parameters] = term.split('/')
  return TERM_MATCHERS.get(name)?.(packet, parameters) ?? false
}

/** One port serves as both APRS-IS ports: a receive-only login without a filter gets the full feed. */
export function isFullFeedLogin(login) {
  return !login.isVerified && login.filter === ''
}

/** A filtered login receives the matches of its filter and the messages addressed to it. */
export function matchesLogin(packet, login) {
  if (packet.message?.addressee === login.stationId) return true
  return login.filter.split(' ').some(term => matchesTerm(packet, term))
}
