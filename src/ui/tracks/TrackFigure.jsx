import { useFormatters } from '../hooks/useFormatters'
import { Measurement } from '../Measurement'

const UNKNOWN_MEASUREMENT = { value: '–' }

/** Shows `value`, a `quantity` of tools/units, in the user's units; null shows as a dash. */
export function TrackFigure({ label, quantity, value }) {
  const { getMeasurement } = useFormatters()
  return <Measurement label={label} {...(value === null ? UNKNOWN_MEASUREMENT : getMeasurement(quantity, value))} />
}
