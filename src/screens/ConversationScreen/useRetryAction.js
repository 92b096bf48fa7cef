import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { retryMessage, selectCanRetry } from '../../store/messages'

/** Returns the `{ icon, label, onPress }` that transmits `message` again, or null if it needs no retry. */
export function useRetryAction(message) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const canRetry = useSelector(state => selectCanRetry(state, message))
  if (!canRetry) return null

  const onPress = () => dispatch(retryMessage(message.id))
  return message.status === 'queued'
    ? { icon: 'radio-handheld', label: t('messages.actions.sendByRadio'), onPress }
    : { icon: 'refresh', label: t('messages.actions.retry'), onPress }
}
