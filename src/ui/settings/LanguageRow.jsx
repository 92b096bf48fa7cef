import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { LANGUAGE_NAMES } from '../../i18n'
import { selectChosenLanguage, selectDeviceLanguage, updateSettings } from '../../store/settings'
import { OptionRow } from '../OptionRow'

const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }))

export function LanguageRow() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const deviceLanguage = useSelector(selectDeviceLanguage)
  const deviceOption = {
    value: null,
    label: t('settings.deviceLanguage', { language: LANGUAGE_NAMES[deviceLanguage] })
  }
  return (
    <OptionRow
      icon="translate"
      title={t('settings.language')}
      options={[deviceOption, ...LANGUAGE_OPTIONS]}
      value={useSelector(selectChosenLanguage)}
      onChange={language => dispatch(updateSettings({ language }))}
    />
  )
}
