export const buildCoordinates = ({ lat, lon }) => [lon, lat]

export function buildFeature(type, coordinates, properties = {}) {
  return { type: 'Feature', geometry: { type, coordinates }, properties }
}

export function buildFeatureCollection(features) {
  return { type: 'FeatureCollection', features }
}
