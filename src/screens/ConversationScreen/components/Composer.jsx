import { ADDRESSEE_SCHEMA, getValidationError, MESSAGE_TEXT_SCHEMA } from '@widepath/domain'
import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { MessageField } from './MessageField'
import { ServiceExample } from './ServiceExample'
import { TransmitBanner } from './TransmitBanner'
import { selectDraft, sendDraft, setDraft } from '../../../store/messages'
import { selectTransmitAvailability } from '../../../store/outbox'
import { selectOwnStationId } from '../../../store/profile'
import { useStyles } from '../../../styles'
import { Banner, Icon, IconButton, Text } from '../../../ui'
import { isServiceId } from '../../../ui/messages'

const MAX_REASONS_HEIGHT_PT = 152

function selectPeerErrorKey(state, peer) {
  if (peer === selectOwnStationId(state)) return 'messages.composer.ownStation'
  return getValidationError(ADDRESSEE_SCHEMA, peer) && 'messages.composer.notAddressable'
}

export function Composer({ peer }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const maxHeight = MAX_REASONS_HEIGHT_PT * useWindowDimensions().fontScale
  const draft = useSelector(state => selectDraft(state, peer))
  const peerErrorKey = useSelector(state => selectPeerErrorKey(state, peer))
  const { reason } = useSelector(selectTransmitAvailability)

  const textError = getValidationError(MESSAGE_TEXT_SCHEMA, draft)
  const textErrorKey = textError && `transmit.validation.${textError}`
  const hasInvalidText = textError !== null && textError !== 'messageRequired'
  const blockKey = peerErrorKey ?? (reason ? `transmit.reasons.${reason}` : textErrorKey)
  const canSend = blockKey === null

  function handleSend() {
    if (canSend) dispatch(sendDraft(peer))
  }

  return (
    <View style={styles.composer}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={[styles.reasons, { maxHeight }]}
      >
        <View aria-live="polite">
          {hasInvalidText && (
            <View style={styles.error}>
              <Icon name="alert-circle" size={16} color="error" />
              <Text variant="caption" color="error" style={styles.errorText}>
                {t(textErrorKey)}
              </Text>
            </View>
          )}
        </View>
        {peerErrorKey ? (
          <Banner icon="access-point-off" tone="warning" message={t(peerErrorKey)} style={styles.banner} />
        ) : (
          <TransmitBanner style={styles.banner} />
        )}
        <ServiceExample peer={peer} />
      </ScrollView>
      <View style={styles.inputRow}>
        <MessageField
          text={draft}
          hasError={hasInvalidText}
          autoCorrect={!isServiceId(peer)}
          onChangeText={text => dispatch(setDraft({ peer, text }))}
          onSubmitEditing={handleSend}
        />
        <IconButton
          icon="send"
          color="onPrimary"
          label={t('messages.send')}
          accessibilityHint={canSend ? undefined : t(blockKey)}
          isDisabled={!canSend}
          onPress={handleSend}
          style={canSend ? styles.sendButton : styles.disabledSendButton}
        />
      </View>
    </View>
  )
}

const createStyles = ({ colors, space }) => ({
  composer: {
    flexShrink: 1,
    paddingHorizontal: space * 1.5,
    paddingVertical: space * 1.25,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant
  },
  // With a large font or an open keyboard, the reasons scroll instead of displacing the field.
  reasons: { flexGrow: 0 },
  banner: { marginBottom: space, paddingVertical: space },
  error: { flexDirection: 'row', gap: space / 2, marginBottom: space, paddingLeft: space * 2 },
  errorText: { flex: 1 },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: space },
  sendButton: { backgroundColor: colors.primary },
  disabledSendButton: { backgroundColor: colors.surfaceDisabled }
})
