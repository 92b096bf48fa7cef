import { ChipRow } from './ChipRow'
import { StationChip } from './StationChip'
import { Section } from '../../../ui'

export function StationChipsSection({ title, stationIds }) {
  if (stationIds.length === 0) return null
  return (
    <Section title={title} isPadded>
      <ChipRow>
        {stationIds.map(stationId => (
          <StationChip key={stationId} stationId={stationId} />
        ))}
      </ChipRow>
    </Section>
  )
}
