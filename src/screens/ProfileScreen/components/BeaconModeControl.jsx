import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectBeaconMode } from '../../../store/profile'
import { Dialog, SegmentedControl } from '../../../ui'
import { useBeaconModeSetup } from '../useBeaconModeSetup'

const BEACON_MODES = ['off', 'manual', 'interval', 'smart']

export function BeaconModeControl() {
  const { t } = useTranslation()
  const beaconMode = useSelector(selectBeaconMode)
  const setup = useBeaconModeSetup()
  return (
    <>
      <SegmentedControl
        label={t('beacon.mode')}
        options={BEACON_MODES.map(value => ({ value, label: t(`beacon.modes.${value}`) }))}
        value={beaconMode}
        onChange={setup.chooseMode}
      />
      <Dialog
        isVisible={setup.step === 'disclosure'}
        title={t('beacon.backgroundDisclosure.title')}
        description={t('beacon.backgroundDisclosure.description')}
        actions={[
          { label: t('common.notNow'), onPress: setup.skipBackgroundLocation },
          { label: t('common.continue'), onPress: setup.requestBackgroundLocation }
        ]}
        onDismiss={setup.cancelSetup}
      />
      <Dialog
        isVisible={setup.step === 'zoneOffer'}
        title={t('privacyZone.offer.title')}
        description={t('privacyZone.offer.description')}
        actions={[
          { label: t('privacyZone.offer.decline'), onPress: setup.declineZone },
          { label: t('privacyZone.offer.accept'), onPress: setup.acceptZone }
        ]}
        onDismiss={setup.cancelSetup}
      />
    </>
  )
}
