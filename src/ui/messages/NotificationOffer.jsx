import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { closeNotificationOffer, selectNeedsNotificationOffer } from '../../store/messages'
import { useStyles } from '../../styles'
import { Banner } from '../Banner'
import { usePermission } from '../hooks/usePermission'
import { IconButton } from '../IconButton'

/** Explains the notification permission before the system asks for it. Either answer closes it permanently. */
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
    <View style={styles.offer}>
      <Banner
        icon="bell-outline"
        tone="neutral"
        message={t('messages.alerts.offer')}
        actionLabel={action.label}
        onPress={handleAccept}
        style={styles.banner}
      />
      <IconButton icon="close" label={t('common.notNow')} onPress={() => dispatch(closeNotificationOffer())} />
    </View>
  )
}

const createStyles = ({ colors, space }) => ({
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space / 2,
    backgroundColor: colors.surfaceVariant
  },
  banner: { flex: 1, paddingRight: 0, borderRadius: 0 }
})
