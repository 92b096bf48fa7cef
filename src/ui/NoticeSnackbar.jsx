import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { Portal, Snackbar } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'

import { dismissNotice, selectNotice } from '../store/notices'
import { useStyles } from '../styles'
import { spellCallsignsInText } from '../tools/spellCallsign'

const NOTICE_DURATION_MS = 5000
const NOTICE_WITH_BUTTON_DURATION_MS = 9000
const TAB_BAR_CLEARANCE = 68

export function NoticeSnackbar() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const notice = useSelector(selectNotice)
  const keyboardHeight = useKeyboardState(keyboard => keyboard.height)
  const message = notice && t(notice.messageKey, notice.values)

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(spellCallsignsInText(message))
  }, [message])

  if (!notice) return null
  const { id, button } = notice
  const action = button && {
    label: t(button.labelKey),
    contentStyle: styles.button,
    onPress: () => dispatch(button.action)
  }
  return (
    <Portal key={id}>
      <Snackbar
        visible
        duration={button ? NOTICE_WITH_BUTTON_DURATION_MS : NOTICE_DURATION_MS}
        action={action}
        onDismiss={() => dispatch(dismissNotice(id))}
        wrapperStyle={{ bottom: keyboardHeight + TAB_BAR_CLEARANCE }}
      >
        {message}
      </Snackbar>
    </Portal>
  )
}

const createStyles = ({ sizes }) => ({
  button: { minHeight: sizes.touchTarget }
})
