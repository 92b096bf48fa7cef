import { useNavigation } from '@react-navigation/native'
import { SECOND_MS } from '@widepath/domain'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectProfile } from '../../../store/profile'
import { findPresetName } from '../../../tools/smartBeaconing'
import { ListRow, useFormatters } from '../../../ui'

function describeSettings(profile, t, { formatDuration, formatMeasurement }) {
  if (profile.beaconMode === 'smart') {
    const description = t('beaconSettings.smartSummary', {
      preset: t(`beaconSettings.presets.${findPresetName(profile)}`),
      rate: formatDuration(profile.smartFastRateSec * SECOND_MS),
      speed: formatMeasurement('speedKmh', profile.smartFastKmh)
    })
    return { icon: 'speedometer', title: t('beaconSettings.smart'), description }
  }
  if (profile.beaconMode === 'interval') {
    const interval = formatDuration(profile.intervalSec * SECOND_MS)
    const description = t('beaconSettings.intervalSummary', { interval })
    return { icon: 'timer-outline', title: t('beaconSettings.interval'), description }
  }
  return { icon: 'tune-variant', title: t('beaconSettings.title'), description: t('beaconSettings.summary') }
}

export function BeaconSettingsRow() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const rowProps = describeSettings(useSelector(selectProfile), t, useFormatters())
  return <ListRow {...rowProps} onPress={() => navigation.navigate('BeaconSettings')} />
}
