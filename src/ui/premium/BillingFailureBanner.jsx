import { useFocusEffect, useIsFocused } from '@react-navigation/native'
import { useCallback, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectBillingFailureCode, setBillingFailureCode } from '../../store/premium'
import { Banner } from '../Banner'

const ERROR_APPEARANCE = { icon: 'alert-circle-outline', tone: 'error' }
const APPEARANCES_BY_CODE = {
  cancelled: { icon: 'information-outline', tone: 'neutral' },
  nothingToRestore: { icon: 'information-outline', tone: 'neutral' },
  pending: { icon: 'clock-outline', tone: 'warning' }
}

/** Says why the last purchase or restore gave no premium, until the screen loses focus. */
export function BillingFailureBanner({ style }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isFocused = useIsFocused()
  const failureCode = useSelector(selectBillingFailureCode)
  const message = isFocused && failureCode ? t(`premium.failures.${failureCode}`) : null

  useFocusEffect(
    useCallback(() => {
      return () => dispatch(setBillingFailureCode(null))
    }, [dispatch])
  )

  // iOS has no live regions.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message)
  }, [message])

  if (!message) return null
  const appearance = APPEARANCES_BY_CODE[failureCode] ?? ERROR_APPEARANCE
  return <Banner message={message} aria-live="off" style={style} {...appearance} />
}
