import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsOffline } from '../../../store/connection'
import { selectCallsign } from '../../../store/profile'
import { useStyles } from '../../../styles'
import { Banner } from '../../../ui'

/** Says why messages cannot arrive, if there is a reason. */
export function InboxBanner() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const navigation = useNavigation()
  const callsign = useSelector(selectCallsign)
  const isOffline = useSelector(selectIsOffline)

  if (!callsign) {
    return (
      <Banner
        icon="account-circle-outline"
        message={t('messages.list.noCallsignBanner')}
        action={{ label: t('messages.actions.openProfile'), onPress: () => navigation.navigate('Profile') }}
        style={styles.banner}
      />
    )
  }
  if (!isOffline) return null
  return <Banner icon="cloud-off-outline" tone="neutral" message={t('messages.list.offline')} style={styles.banner} />
}

const createStyles = ({ space, sizes }) => ({
  banner: { margin: sizes.margin, marginBottom: space }
})
