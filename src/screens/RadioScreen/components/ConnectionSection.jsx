import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { TncPicker } from './TncPicker'
import { forgetTnc, selectAutoConnect, setAutoConnect } from '../../../store/tnc'
import { Icon, ListRow, Section, SwitchRow } from '../../../ui'
import { RemoveButton } from '../../../ui/forms'
import { describeTnc } from '../describeTnc'

export function ConnectionSection({ config }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const autoConnect = useSelector(selectAutoConnect)
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  return (
    <Section title={t('radio.connection')}>
      <SwitchRow
        icon="autorenew"
        title={t('radio.autoConnect')}
        description={t('radio.autoConnectDescription')}
        isChecked={autoConnect}
        onChange={isChecked => dispatch(setAutoConnect(isChecked))}
      />
      <ListRow
        icon="swap-horizontal"
        title={t(`radio.change.${config.kind}`)}
        aria-expanded={isPickerOpen}
        trailing={<Icon name={isPickerOpen ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setIsPickerOpen(!isPickerOpen)}
      />
      {isPickerOpen && <TncPicker savedConfig={config} />}
      <RemoveButton
        label={t('radio.forget.action')}
        title={t('radio.forget.title', { name: describeTnc(config, t).title })}
        description={t('radio.forget.description')}
        confirmLabel={t('radio.forget.confirm')}
        onConfirm={() => dispatch(forgetTnc())}
      />
    </Section>
  )
}
