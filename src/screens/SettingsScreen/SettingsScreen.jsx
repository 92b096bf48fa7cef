import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectUnits, updateSettings } from '../../store/settings'
import { ListRow, OptionRow, Screen, ScrollContent, Section } from '../../ui'
import { NotificationSection } from './components/NotificationSection'
import { PremiumSection } from '../../ui/premium'
import { LanguageRow, ThemeControl, useNearbyRadiusOptions } from '../../ui/settings'

const UNIT_SYSTEMS = ['metric', 'imperial']

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const currentUnits = useSelector(selectUnits)
  const radiusOptionProps = useNearbyRadiusOptions()
  return (
    <Screen title={t('settings.title')}>
      <ScrollContent>
        <Section title={t('settings.theme')} isPadded>
          <ThemeControl />
        </Section>
        <Section title={t('settings.general')}>
          <LanguageRow />
          <OptionRow
            icon="ruler"
            title={t('settings.units')}
            options={UNIT_SYSTEMS.map(value => ({ value, label: t(`settings.unitSystems.${value}`) }))}
            value={currentUnits}
            onChange={units => dispatch(updateSettings({ units }))}
          />
          <OptionRow icon="radius-outline" {...radiusOptionProps} />
        </Section>
        <NotificationSection />
        <PremiumSection />
        <Section title={t('about.title')}>
          <ListRow
            icon="information-outline"
            title={t('settings.about')}
            description={t('settings.aboutDescription')}
            onPress={() => navigation.navigate('About')}
          />
        </Section>
      </ScrollContent>
    </Screen>
  )
}
