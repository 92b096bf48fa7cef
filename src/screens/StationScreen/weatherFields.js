const QUANTITY_BY_FIELD_NAME = {
  tempC: 'tempC',
  windSpeedKmh: 'speedKmh',
  pressureHpa: 'pressureHpa',
  humidityPct: 'humidityPct',
  rainMm1h: 'rainMm',
  rainMm24h: 'rainMm'
}

/** Returns `{ name, quantity }` for each of `fieldNames` that `weather` has a value for. */
export function getReportedFields(weather, fieldNames) {
  return fieldNames
    .filter(name => weather[name] !== null)
    .map(name => ({ name, quantity: QUANTITY_BY_FIELD_NAME[name] }))
}
