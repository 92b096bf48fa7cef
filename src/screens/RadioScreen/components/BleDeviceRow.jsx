import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { connectTnc } from '../../../store/tnc'
import { ListRow, useFormatters } from '../../../ui'

const MIN_STRONG_RSSI_DBM = -65
const MIN_FAIR_RSSI_DBM = -85

function describeSignal(rssi) {
  if (rssi === null) return { level: 'unknown', icon: 'bluetooth-connect' }
  if (rssi >= MIN_STRONG_RSSI_DBM) return { level: 'strong', icon: 'signal-cellular-3' }
  if (rssi >= MIN_FAIR_RSSI_DBM) return { level: 'fair', icon: 'signal-cellular-2' }
  return { level: 'weak', icon: 'signal-cellular-1' }
}

export function BleDeviceRow({ device: { id, name, rssi } }) {
  const { t } = useTranslation()
  const { formatNumber } = useFormatters()
  const dispatch = useDispatch()
  const { level, icon } = describeSignal(rssi)
  return (
    <ListRow
      icon={icon}
      title={name ?? t('radio.scan.unnamedDevice')}
      description={t(`radio.scan.signals.${level}`, { rssi: formatNumber(rssi) })}
      accessibilityHint={t('radio.scan.connectHint')}
      onPress={() => dispatch(connectTnc({ kind: 'ble', bleDeviceId: id, name }))}
    />
  )
}
