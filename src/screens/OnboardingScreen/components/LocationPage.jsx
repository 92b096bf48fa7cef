import { useTranslation } from 'react-i18next'

import { OnboardingPage } from './OnboardingPage'
import { ListRow, useSizeClass } from '../../../ui'

const REASON_ICONS = { distances: 'map-marker-distance', beacons: 'access-point', privacy: 'shield-check-outline' }

export function LocationPage() {
  const { t } = useTranslation()
  // On the smallest phones the illustration would push the reasons out of view.
  const icon = useSizeClass().isNarrow ? null : 'crosshairs-gps'
  return (
    <OnboardingPage icon={icon} title={t('onboarding.locationTitle')}>
      {Object.entries(REASON_ICONS).map(([reason, icon]) => (
        <ListRow
          key={reason}
          icon={icon}
          title={t(`onboarding.reasons.${reason}.title`)}
          description={t(`onboarding.reasons.${reason}.description`)}
        />
      ))}
    </OnboardingPage>
  )
}
