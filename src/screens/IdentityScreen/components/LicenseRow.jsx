import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Icon, ListRow } from '../../../ui'

export function LicenseRow() {
  const { t } = useTranslation()
  const { value: isConfirmed, onChange } = useController({ name: 'licenseConfirmed' }).field
  return (
    <ListRow
      role="checkbox"
      aria-checked={isConfirmed}
      leading={isConfirmed ? <Icon name="checkbox-marked" color="primary" /> : <Icon name="checkbox-blank-outline" />}
      title={t('identity.license')}
      description={t('identity.licenseDescription')}
      trailing={null}
      onPress={() => onChange(!isConfirmed)}
    />
  )
}
