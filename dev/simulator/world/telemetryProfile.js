import { encodeTelemetry, encodeTelemetryDefinition } from '@widepath/aprs'

// A profile is `{ projectName, channels, bitLabels, getFrame(time) }`. A channel transmits (value - offset) / step.

export function encodeProfileDefinitions({ projectName, channels, bitLabels }, stationId) {
  const definitions = [
    { labels: [...channels.map(channel => channel.label), ...bitLabels] },
    { units: [...channels.map(channel => channel.unit), ...bitLabels.map(() => 'on')] },
    { coefficients: channels.map(({ step, offset = 0 }) => [0, step, offset]) },
    { bitSense: Array(8).fill(true), projectName }
  ]
  return definitions.map(definition => encodeTelemetryDefinition({ stationId, ...definition }))
}

export function encodeProfileFrame({ channels, getFrame }, time, seq) {
  const { values, digital } = getFrame(time)
  const analog = channels.map(({ step, offset = 0 }, index) => (values[index] - offset) / step)
  return encodeTelemetry({ seq, analog, digital })
}
