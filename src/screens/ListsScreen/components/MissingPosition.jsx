import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectLocationErrorCode } from '../../../store/location'
import { useStyles } from '../../../styles'
import { EmptyState, SkeletonList, Text, usePermission } from '../../../ui'

/** Explains why the user's position, and with it the Nearby list, is unknown. */
export function MissingPosition() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const permission = usePermission('location')
  const errorCode = useSelector(selectLocationErrorCode)

  if (!permission.isGranted) {
    return (
      <EmptyState
        icon="crosshairs-gps"
        title={t('lists.nearby.permissionTitle')}
        description={t('lists.nearby.permissionDescription')}
        action={permission.action}
      />
    )
  }
  if (errorCode) {
    return (
      <EmptyState
        icon="crosshairs-question"
        title={t('lists.nearby.noFixTitle')}
        description={t('lists.nearby.noFixDescription')}
      />
    )
  }
  return (
    <>
      <Text variant="secondary" color="onSurfaceVariant" style={styles.status}>
        {t('lists.nearby.waitingForFix')}
      </Text>
      <SkeletonList />
    </>
  )
}

const createStyles = ({ space, sizes }) => ({
  status: { paddingHorizontal: sizes.margin, paddingVertical: space * 1.75 }
})
