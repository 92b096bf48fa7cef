import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'

import { useStyles, useTheme } from '../../../styles'
import { Button, ListRow, SkeletonList } from '../../../ui'
import { useBleScan } from '../useBleScan'
import { BleDeviceRow } from './BleDeviceRow'
import { ScanStatusCard } from './ScanStatusCard'

export function BleScanResults() {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const { t } = useTranslation()
  const { isScanning, devices, errorCode, restartScan } = useBleScan()
  const restartAction = { label: t('radio.scan.restart'), icon: 'refresh', onPress: restartScan }

  if (errorCode) {
    return (
      <ScanStatusCard
        tone="error"
        icon="bluetooth-off"
        title={t('radio.scan.failedTitle')}
        description={t(`radio.errors.${errorCode}`)}
        action={restartAction}
      />
    )
  }
  if (!isScanning && devices.length === 0) {
    return (
      <ScanStatusCard
        tone="inactive"
        icon="radio-handheld"
        title={t('radio.scan.emptyTitle')}
        description={t('radio.scan.emptyDescription')}
        action={restartAction}
      />
    )
  }
  return (
    <>
      {devices.map(device => (
        <BleDeviceRow key={device.id} device={device} />
      ))}
      {devices.length === 0 && <SkeletonList rowCount={2} />}
      {isScanning ? (
        <ListRow
          leading={<ActivityIndicator aria-hidden color={colors.primary} style={styles.spinner} />}
          description={t('radio.scan.scanning')}
        />
      ) : (
        <Button variant="tonal" style={styles.button} {...restartAction} />
      )}
    </>
  )
}

const createStyles = ({ space }) => ({
  spinner: { width: space * 3 },
  button: { alignSelf: 'center', marginVertical: space }
})
