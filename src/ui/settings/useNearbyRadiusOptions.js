import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectNearbyRadiusKm, selectUnits, updateSettings } from '../../store/settings'
import { convertFromDisplayUnit } from '../../tools/units'
import { useFormatters } from '../hooks/useFormatters'

const DISPLAYED_RADII = { metric: [5, 10, 25, 50, 100, 200], imperial: [3, 5, 15, 30, 60, 120] }

/** Returns the props of an OptionSheet or OptionRow that sets the radius of the Nearby list. */
export function useNearbyRadiusOptions() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { formatRadius } = useFormatters()
  const units = useSelector(selectUnits)
  const currentRadiusKm = useSelector(selectNearbyRadiusKm)

  // The current radius can stem from the other unit system, so it is an option of its own.
  const options = DISPLAYED_RADII[units]
    .map(radius => convertFromDisplayUnit('distanceM', radius, units) / 1000)
    .filter(radiusKm => formatRadius(radiusKm) !== formatRadius(currentRadiusKm))
    .concat(currentRadiusKm)
    .sort((first, second) => first - second)
    .map(radiusKm => ({ value: radiusKm, label: formatRadius(radiusKm) }))

  return {
    title: t('settings.nearbyRadius'),
    options,
    value: currentRadiusKm,
    onChange: nearbyRadiusKm => dispatch(updateSettings({ nearbyRadiusKm }))
  }
}
