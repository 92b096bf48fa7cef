import { Measurement, MeasurementGrid } from '../Measurement'

/** A grid of `measurements`, each the props of a Measurement. Four of them form two rows of two. */
export function MeasurementList({ measurements }) {
  if (measurements.length === 0) return null
  return (
    <MeasurementGrid>
      {measurements.map(measurement => (
        <Measurement key={measurement.label} isWide={measurements.length === 4} {...measurement} />
      ))}
    </MeasurementGrid>
  )
}
