// A feed key names one listener: `range:<geohash prefix>` or `station:<station id>`.
export const formatRangeKey = geohashPrefix => `range:${geohashPrefix}`
export const formatStationKey = stationId => `station:${stationId}`

export function parseFeedKey(feedKey) {
  const separatorIndex = feedKey.indexOf(':')
  return { kind: feedKey.slice(0, separatorIndex), target: feedKey.slice(separatorIndex + 1) }
}
