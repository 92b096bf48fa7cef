const COORDINATE_FRACTION_DIGIT_COUNT = 5

/** Returns the URL that opens a position as the destination in the system maps of 'ios' or 'android'. */
export function buildDirectionsUrl({ lat, lon }, platform) {
  const coordinates = [lat, lon].map(degrees => degrees.toFixed(COORDINATE_FRACTION_DIGIT_COUNT)).join(',')
  return platform === 'ios' ? `https://maps.apple.com/?daddr=${coordinates}` : `geo:${coordinates}?q=${coordinates}`
}
