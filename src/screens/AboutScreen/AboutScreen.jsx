import { useTranslation } from 'react-i18next'
import { Image, View } from 'react-native'
import { useDispatch } from 'react-redux'

import appIcon from '../../../assets/images/appIcon.png'
import { openUrl } from '../../store/notices'
import { useStyles } from '../../styles'
import { Icon, ListRow, Screen, ScrollContent, Section, Text, useServices } from '../../ui'

const PRIVACY_ICONS = {
  tracking: 'shield-check-outline',
  location: 'crosshairs-gps',
  transmissions: 'earth',
  crashes: 'bug-outline'
}
const CREDIT_ICONS = { aprs: 'radio-tower', maps: 'map-outline', artwork: 'palette-outline', translations: 'translate' }
const LINK_ICONS = { privacyUrl: 'lock-outline', termsUrl: 'file-document-outline' }

export function AboutScreen() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { device, links } = useServices()

  const renderTopic = ([topic, icon]) => (
    <ListRow
      key={topic}
      icon={icon}
      title={t(`about.topics.${topic}.title`)}
      description={t(`about.topics.${topic}.description`)}
    />
  )

  return (
    <Screen title={t('about.title')}>
      <ScrollContent>
        <View style={styles.identity}>
          <Image aria-hidden source={appIcon} style={styles.appIcon} />
          <Text variant="headline">{t('about.appName')}</Text>
          <Text variant="secondary" color="onSurfaceVariant">
            {t('about.version', { version: device.getAppVersion() })}
          </Text>
        </View>
        <Section title={t('about.privacy')}>
          {Object.entries(PRIVACY_ICONS).map(renderTopic)}
          {Object.entries(LINK_ICONS).map(([linkName, icon]) => (
            <ListRow
              key={linkName}
              role="link"
              icon={icon}
              title={t(`about.links.${linkName}`)}
              trailing={<Icon name="open-in-new" size={20} />}
              onPress={() => dispatch(openUrl(links[linkName]))}
            />
          ))}
        </Section>
        <Section title={t('about.credits')}>{Object.entries(CREDIT_ICONS).map(renderTopic)}</Section>
      </ScrollContent>
    </Screen>
  )
}

const createStyles = ({ space }) => ({
  identity: { alignItems: 'center', paddingTop: space * 3 },
  appIcon: { width: space * 10, height: space * 10, marginBottom: space, borderRadius: space * 2.25 }
})
