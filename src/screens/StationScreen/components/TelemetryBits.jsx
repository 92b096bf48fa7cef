import { useTranslation } from 'react-i18next'

import { ChipRow } from './ChipRow'
import { getDigitalChannels } from '../../../tools/telemetry'
import { Chip } from '../../../ui'

function buildChipProps({ index, label, unit, isActive }, t) {
  const name = label ?? t('station.telemetry.bit', { number: index + 1 })
  if (!isActive) return { icon: 'circle-outline', tone: 'inactive', label: t('station.telemetry.bitOff', { name }) }
  return {
    icon: 'check-circle',
    tone: 'info',
    label: unit ? t('station.telemetry.bitState', { name, state: unit }) : t('station.telemetry.bitOn', { name })
  }
}

export function TelemetryBits({ station }) {
  const { t } = useTranslation()
  const channels = getDigitalChannels(station.telemetry, station.telemetryDefinition)
  if (channels.length === 0) return null
  return (
    <ChipRow>
      {channels.map(channel => (
        <Chip key={channel.index} {...buildChipProps(channel, t)} />
      ))}
    </ChipRow>
  )
}
