import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { closeNotificationOffer, selectNeedsNotificationOffer } from '../../store/messages'
import { useStyles } from '../../styles'
import { DismissibleBanner } from '../DismissibleBanner'
import { usePermission } from '../hooks/usePermission'

/** Explains the notification permission before the system asks for it. Either button closes it permanently. */
export function NotificationOffer() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isNeeded = useSelector(selectNeedsNotificationOffer)
  const { action } = usePermission('notifications')
  if (!isNeeded) return null

  function handleAccept() {
    dispatch(closeNotificationOffer())
    action.onPress()
  }

  return (
    <DismissibleBanner
      icon="bell-outline"
      tone="neutral"
      message={t('messages.alerts.offer')}
      action={{ label: action.label, onPress: handleAccept }}
      dismissLabel={t('common.notNow')}
      onDismiss={() => dispatch(closeNotificationOffer())}
      style={styles.offer}
    />
  )
}

const createStyles = ({ space, sizes }) => ({
  offer: { margin: sizes.margin, marginBottom: space }
})
