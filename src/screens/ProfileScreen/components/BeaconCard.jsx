import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectBeaconStatus } from '../../../store/beacon'
import { Button, Card } from '../../../ui'
import { BeaconStatus, ManualBeaconDialogs, useManualBeacon } from '../../../ui/beacon'

export function BeaconCard() {
  const { t } = useTranslation()
  const { activity } = useSelector(selectBeaconStatus)
  const { isBusy, sendBeacon, dialogProps } = useManualBeacon()
  return (
    <Card>
      <BeaconStatus>
        <Button
          variant="transmit"
          icon="access-point"
          label={t('beacon.sendNow')}
          isBusy={isBusy}
          isDisabled={activity === 'blocked'}
          onPress={sendBeacon}
        />
      </BeaconStatus>
      <ManualBeaconDialogs {...dialogProps} />
    </Card>
  )
}
