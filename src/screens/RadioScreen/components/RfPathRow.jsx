import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'

import { CustomPathDialog } from './CustomPathDialog'
import { selectRfPath, setRfPath } from '../../../store/tnc'
import { ListRow, OptionSheet } from '../../../ui'

const PATH_BY_PRESET = {
  mobile: ['WIDE1-1', 'WIDE2-1'],
  fixed: ['WIDE2-1'],
  local: ['WIDE1-1'],
  satellite: ['ARISS'],
  direct: []
}
const PRESETS = Object.keys(PATH_BY_PRESET)
const CUSTOM_OPTION = 'custom'

export function RfPathRow() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const rfPath = useSelector(selectRfPath)
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const [isDialogOpen, setIsDialogOpen] = useState(false)

  const formatPath = path => path.join(',') || t('radio.path.none')
  const selectedPreset = PRESETS.find(preset => shallowEqual(PATH_BY_PRESET[preset], rfPath))
  const options = [
    ...PRESETS.map(value => ({
      value,
      label: t(`radio.path.presets.${value}`),
      description: formatPath(PATH_BY_PRESET[value])
    })),
    { value: CUSTOM_OPTION, label: t('radio.path.custom'), description: selectedPreset ? null : formatPath(rfPath) }
  ]

  function handleSelect(option) {
    if (option === CUSTOM_OPTION) setIsDialogOpen(true)
    else dispatch(setRfPath(PATH_BY_PRESET[option]))
  }

  return (
    <>
      <ListRow
        icon="radio-tower"
        title={t('radio.path.title')}
        description={formatPath(rfPath)}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isVisible={isSheetOpen}
        title={t('radio.path.title')}
        options={options}
        value={selectedPreset ?? CUSTOM_OPTION}
        onChange={handleSelect}
        onDismiss={() => setIsSheetOpen(false)}
      />
      <CustomPathDialog isVisible={isDialogOpen} rfPath={rfPath} onDismiss={() => setIsDialogOpen(false)} />
    </>
  )
}
