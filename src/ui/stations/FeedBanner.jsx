import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsOffline } from '../../store/connection'
import { useStyles } from '../../styles'
import { Banner } from '../Banner'

/** Explains above stored data why it is not live: the phone is offline or, with a retry, the request `hasFailed`. */
export function FeedBanner({ hasFailed = false, offlineMessage, failureMessage, onRetry }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const isOffline = useSelector(selectIsOffline)
  if (isOffline)
    return <Banner icon="cloud-off-outline" tone="neutral" message={offlineMessage} style={styles.banner} />
  if (!hasFailed) return null
  return (
    <Banner
      icon="alert-circle-outline"
      tone="error"
      message={failureMessage}
      action={{ label: t('common.retry'), onPress: onRetry }}
      style={styles.banner}
    />
  )
}

const createStyles = ({ space, sizes }) => ({
  banner: { marginHorizontal: sizes.margin, marginTop: space * 1.5, marginBottom: space / 2 }
})
