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

export const isServiceId = stationId => ICON_BY_SERVICE_ID.has(stationId)
