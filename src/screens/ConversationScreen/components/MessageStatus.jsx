import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectOwnStationId } from '../../../store/profile'
import { useStyles } from '../../../styles'
import { spellCallsign } from '../../../tools/spellCallsign'
import { Icon, Text, Touchable, useFormatters } from '../../../ui'
import { STYLE_BY_STATUS } from '../../../ui/messages'
import { joinDetails } from '../../../ui/stations'
import { describeMessage, explainStatus } from '../describeMessage'
import { useRetryAction } from '../useRetryAction'

const INCOMING_STYLE = { icon: null, color: 'onSurfaceVariant' }

/** The time and delivery status under a bubble. It is a button when the message can be retried. */
export function MessageStatus({ message }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const formatters = useFormatters()
  const ownStationId = useSelector(selectOwnStationId)
  const retryAction = useRetryAction(message)
  const isOutgoing = message.direction === 'out'
  const { icon, color } = isOutgoing ? STYLE_BY_STATUS[message.status] : INCOMING_STYLE
  // The status text of a missing ack already gives the reason.
  const needsExplanation = message.status === 'failed' && message.failureReason !== 'noAck'

  const context = { ownStationId, t, formatters }
  const spokenText = joinDetails([
    describeMessage(message, { ...context, formatId: spellCallsign }),
    retryAction?.label
  ])

  const statusLine = (
    <View style={styles.line}>
      <Text
        aria-label={spokenText}
        variant="caption"
        color={color}
        style={[styles.text, isOutgoing && styles.outgoingText]}
      >
        {describeMessage(message, context)}
        {retryAction && (
          <Text variant="label" color={color}>
            {` · ${retryAction.label}`}
          </Text>
        )}
      </Text>
      {icon && <Icon name={icon} color={color} size={16} />}
    </View>
  )
  if (!retryAction) return <View style={styles.status}>{statusLine}</View>

  return (
    <Touchable style={[styles.status, styles.retryButton]} onPress={retryAction.onPress}>
      {statusLine}
      {needsExplanation && (
        <Text variant="caption" color="onSurfaceVariant" style={styles.outgoingText}>
          {explainStatus(message, t)}
        </Text>
      )}
    </Touchable>
  )
}

const createStyles = ({ space, sizes }) => ({
  status: { maxWidth: '100%', padding: space / 2, paddingBottom: space * 1.25 },
  retryButton: { alignItems: 'flex-end', minHeight: sizes.touchTarget, borderRadius: space },
  line: { flexDirection: 'row', alignItems: 'center', gap: space / 2, maxWidth: '100%' },
  text: { flexShrink: 1 },
  outgoingText: { textAlign: 'right' }
})
