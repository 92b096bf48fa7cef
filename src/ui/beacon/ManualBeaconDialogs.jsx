import { useTranslation } from 'react-i18next'

import { ConfirmDialog } from '../ConfirmDialog'

export function ManualBeaconDialogs({ reason, onConfirmMode, onConfirmPrivacyZone, onDismiss }) {
  const { t } = useTranslation()
  return (
    <>
      <ConfirmDialog
        isVisible={reason === 'modeOff'}
        title={t('beacon.modeOffDialog.title')}
        description={t('beacon.modeOffDialog.description')}
        confirmLabel={t('beacon.modeOffDialog.confirm')}
        onConfirm={onConfirmMode}
        onDismiss={onDismiss}
      />
      <ConfirmDialog
        isVisible={reason === 'privacyZone'}
        title={t('beacon.privacyZoneDialog.title')}
        description={t('beacon.privacyZoneDialog.description')}
        confirmLabel={t('beacon.privacyZoneDialog.confirm')}
        isDestructive
        onConfirm={onConfirmPrivacyZone}
        onDismiss={onDismiss}
      />
    </>
  )
}
