import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectNotifyMessages, updateSettings } from '../../../store/settings'
import { useStyles } from '../../../styles'
import { Banner, Section, SwitchRow, usePermission } from '../../../ui'

export function NotificationSection() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isEnabled = useSelector(selectNotifyMessages)
  const { isGranted, action } = usePermission('notifications')
  return (
    <Section title={t('settings.notifications')}>
      <SwitchRow
        icon="bell-outline"
        title={t('settings.messageAlerts')}
        description={t('settings.messageAlertsDescription')}
        isChecked={isEnabled}
        onChange={notifyMessages => dispatch(updateSettings({ notifyMessages }))}
      />
      {isEnabled && !isGranted && (
        <Banner
          icon="bell-off-outline"
          tone="neutral"
          message={t('settings.notificationsNotAllowed')}
          action={action}
          style={styles.banner}
        />
      )}
    </Section>
  )
}

const createStyles = ({ sizes }) => ({
  banner: { marginHorizontal: sizes.margin }
})
