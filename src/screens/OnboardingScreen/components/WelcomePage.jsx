import { useTranslation } from 'react-i18next'

import { OnboardingPage } from './OnboardingPage'
import { useStyles } from '../../../styles'
import { Card } from '../../../ui'
import { LanguageRow } from '../../../ui/settings'

export function WelcomePage() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  return (
    <OnboardingPage
      icon="radio-tower"
      title={t('onboarding.welcomeTitle')}
      description={t('onboarding.welcomeDescription')}
    >
      <Card style={styles.card}>
        <LanguageRow />
      </Card>
    </OnboardingPage>
  )
}

const createStyles = ({ sizes }) => ({
  card: { marginHorizontal: sizes.margin, padding: 0, overflow: 'hidden' }
})
