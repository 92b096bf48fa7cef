/** The network's automatic stations. Each has a description at `messages.services.<id>`. */
export const ICON_BY_SERVICE_ID = new Map([
  ['WXBOT', 'weather-partly-cloudy'],
  ['SMS', 'cellphone-message'],
  ['SOTA', 'summit'],
  ['APSPOT', 'pine-tree'],
  ['EMAIL-2', 'email-outline'],
  ['WLNK-1', 'email-fast-outline'],
  ['ANSRVR', 'bullhorn-outline'],
  ['CQSRVR', 'account-group-outline'],
  ['WHO-IS', 'account-search-outline'],
  ['MPAD', 'compass-outline'],
  ['REPEAT', 'radio-tower'],
  ['ISS', 'space-station'],
  ['APRS2SOTA', 'summit']
])

const SOTA_IDS = ['SOTA', 'APRS2SOTA']

/** A message in the syntax of each service that has a fixed one. Without coverage, it cannot be looked up. */
export const EXAMPLE_BY_SERVICE_ID = new Map([
  ...SOTA_IDS.map(serviceId => [serviceId, 'G/LD-001 145.500 FM']),
  ['APSPOT', '! POTA US-0001 14.285 SSB'],
  ['SMS', '@2025550123 QRV'],
  ['EMAIL-2', 'name@example.com QRV']
])

export const isSotaId = stationId => SOTA_IDS.includes(stationId)
export const isServiceId = stationId => ICON_BY_SERVICE_ID.has(stationId)
