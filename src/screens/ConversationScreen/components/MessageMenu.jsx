import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { deleteMessage, isPending, selectMessageById } from '../../../store/messages'
import { copyText } from '../../../store/notices'
import { selectTransmitAvailability } from '../../../store/outbox'
import { useStyles } from '../../../styles'
import { ActionSheet, Text, useFormatters, useServerNow } from '../../../ui'
import { joinDetails } from '../../../ui/stations'
import { explainStatus } from '../describeMessage'
import { useRetryAction } from '../useRetryAction'

function useMessageActions(message) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const retryAction = useRetryAction(message)
  const { reason } = useSelector(selectTransmitAvailability)

  const actions = [
    retryAction && { ...retryAction, description: reason && t(`transmit.reasons.${reason}`) },
    { icon: 'content-copy', label: t('messages.actions.copy'), onPress: () => dispatch(copyText(message.text)) },
    {
      icon: 'delete-outline',
      label: t('common.delete'),
      description: isPending(message) && t('messages.actions.deletePending'),
      onPress: () => dispatch(deleteMessage(message.id))
    }
  ]
  return actions.filter(Boolean)
}

/** The details of one message above its actions. */
export function MessageMenu({ messageId, isVisible, onDismiss }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { formatDay, formatTimeWithSeconds } = useFormatters()
  const now = useServerNow()
  const message = useSelector(state => selectMessageById(state, messageId))
  const actions = useMessageActions(message)
  const { text, createdAt, via } = message

  return (
    <ActionSheet actions={actions} isVisible={isVisible} onDismiss={onDismiss}>
      <View style={styles.details}>
        <Text variant="bodyStrong">{text}</Text>
        <Text variant="secondary" color="onSurfaceVariant">
          {explainStatus(message, t)}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {joinDetails([formatDay(createdAt, now), formatTimeWithSeconds(createdAt), t(`messages.details.via.${via}`)])}
        </Text>
      </View>
    </ActionSheet>
  )
}

const createStyles = ({ colors, space, sizes }) => ({
  details: {
    gap: space / 2,
    marginHorizontal: sizes.margin,
    marginBottom: space,
    padding: sizes.margin,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: sizes.cardRadius
  }
})
