import { Fragment } from 'react'
import { useTranslation } from 'react-i18next'

import { ChipRow } from './ChipRow'
import { StationChip } from './StationChip'
import { getPathHops } from '../../../tools/packetPath'
import { spellCallsign } from '../../../tools/spellCallsign'
import { Chip, Icon, Section } from '../../../ui'

/** The stations that carried the last packet, and where it arrived. */
export function PathSection({ station }) {
  const { t } = useTranslation()
  const hops = getPathHops(station.path.split(','))
  return (
    <Section title={t('station.path.title')} isPadded>
      <ChipRow>
        {hops.map(({ role, stationId }, index) => (
          <Fragment key={index}>
            <StationChip
              stationId={stationId}
              aria-label={t(`station.path.${role}`, { callsign: spellCallsign(stationId) })}
            />
            <Icon name="chevron-right" size={16} />
          </Fragment>
        ))}
        {station.source === 'rf' ? (
          <Chip icon="radio-handheld" tone="warning" label={t('station.path.ownRadio')} />
        ) : (
          <Chip icon="web" label={t('station.sources.internet')} />
        )}
      </ChipRow>
    </Section>
  )
}
