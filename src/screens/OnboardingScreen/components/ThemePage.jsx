import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { OnboardingPage } from './OnboardingPage'
import { useStyles } from '../../../styles'
import { ThemeControl } from '../../../ui/settings'

export function ThemePage() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  return (
    <OnboardingPage
      icon="theme-light-dark"
      title={t('onboarding.themeTitle')}
      description={t('onboarding.themeDescription')}
    >
      <View style={styles.control}>
        <ThemeControl />
      </View>
    </OnboardingPage>
  )
}

const createStyles = ({ sizes }) => ({
  control: { marginHorizontal: sizes.margin }
})
