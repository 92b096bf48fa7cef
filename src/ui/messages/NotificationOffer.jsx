import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { closeNotificationOffer, selectNeedsNotificationOffer } from '../../store/messages'
import { useStyles } from '../../styles'
import { Button } from '../Button'
import { usePermission } from '../hooks/usePermission'
import { Icon } from '../Icon'
import { Text } from '../Text'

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
    <View style={styles.offer}>
      <View style={styles.reason}>
        <Icon name="bell-outline" color="primary" />
        <Text variant="secondary" style={styles.text}>
          {t('messages.alerts.offer')}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button variant="text" label={t('common.notNow')} onPress={() => dispatch(closeNotificationOffer())} />
        <Button variant="text" label={action.label} onPress={handleAccept} />
      </View>
    </View>
  )
}

const createStyles = ({ colors, space, sizes }) => ({
  offer: {
    marginHorizontal: sizes.margin,
    marginVertical: space,
    paddingTop: space * 1.5,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: sizes.cardRadius,
    backgroundColor: colors.surface
  },
  reason: { flexDirection: 'row', alignItems: 'center', gap: space * 1.5, paddingHorizontal: sizes.margin },
  text: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' }
})
