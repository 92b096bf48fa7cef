import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectTheme, updateSettings } from '../../store/settings'
import { SegmentedControl } from '../SegmentedControl'

const THEME_SETTINGS = ['system', 'light', 'dark']

export function ThemeControl() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  return (
    <SegmentedControl
      label={t('settings.theme')}
      options={THEME_SETTINGS.map(value => ({ value, label: t(`settings.themes.${value}`) }))}
      value={useSelector(selectTheme)}
      onChange={theme => dispatch(updateSettings({ theme }))}
    />
  )
}
