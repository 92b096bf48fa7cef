import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectMapFilter, setMapFilter } from '../../../store/map'
import { OptionSheet } from '../../../ui'
import { MapButton } from '../../../ui/map'

const FILTERS = ['all', 'weather', 'followed']

export function FilterButton() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const filter = useSelector(selectMapFilter)
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  return (
    <>
      <MapButton
        icon="layers-outline"
        label={t('map.filter.button')}
        isActive={filter !== 'all'}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isVisible={isSheetOpen}
        title={t('map.filter.title')}
        options={FILTERS.map(value => ({ value, label: t(`map.filter.${value}`) }))}
        value={filter}
        onChange={value => dispatch(setMapFilter(value))}
        onDismiss={() => setIsSheetOpen(false)}
      />
    </>
  )
}
