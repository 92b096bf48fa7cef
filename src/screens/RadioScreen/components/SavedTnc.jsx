import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { ForgetTncRow } from './ForgetTncRow'
import { LinkCard } from './LinkCard'
import { TncPicker } from './TncPicker'
import { selectAutoConnect, setAutoConnect } from '../../../store/tnc'
import { Icon, ListRow, SwitchRow } from '../../../ui'

function describeTnc({ kind, name, host, port }, t) {
  if (kind === 'tcp') return { icon: 'lan', name: host, description: t('radio.link.tcpDescription', { port }) }
  return { icon: 'bluetooth', name: name ?? t('radio.scan.unnamedDevice'), description: t('radio.link.bleDescription') }
}

export function SavedTnc({ config }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const autoConnect = useSelector(selectAutoConnect)
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const summary = describeTnc(config, t)
  return (
    <>
      <LinkCard {...summary} />
      <ListRow
        icon="console-line"
        title={t('monitor.title')}
        description={t('monitor.description')}
        onPress={() => navigation.navigate('PacketMonitor')}
      />
      <SwitchRow
        icon="autorenew"
        title={t('radio.autoConnect')}
        description={t('radio.autoConnectDescription')}
        isChecked={autoConnect}
        onChange={isChecked => dispatch(setAutoConnect(isChecked))}
      />
      <ForgetTncRow name={summary.name} />
      <ListRow
        icon="swap-horizontal"
        title={t(`radio.change.${config.kind}`)}
        aria-expanded={isPickerOpen}
        trailing={<Icon name={isPickerOpen ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setIsPickerOpen(!isPickerOpen)}
      />
      {isPickerOpen && <TncPicker savedConfig={config} />}
    </>
  )
}
