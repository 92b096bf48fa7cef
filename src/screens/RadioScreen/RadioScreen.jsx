import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectTncConfig } from '../../store/tnc'
import { ListRow, Screen, ScrollContent } from '../../ui'
import { ConnectionSection } from './components/ConnectionSection'
import { LinkCard } from './components/LinkCard'
import { TncPicker } from './components/TncPicker'
import { TransmitSection } from './components/TransmitSection'

export function RadioScreen({ navigation }) {
  const { t } = useTranslation()
  const config = useSelector(selectTncConfig)
  return (
    <Screen title={t('radio.title')}>
      {/* The key closes the picker and scrolls to the status card when another TNC is chosen. */}
      <ScrollContent key={JSON.stringify(config)}>
        {config ? (
          <>
            <LinkCard config={config} />
            <ListRow
              icon="console-line"
              title={t('monitor.title')}
              description={t('monitor.description')}
              onPress={() => navigation.navigate('PacketMonitor')}
            />
          </>
        ) : (
          <TncPicker />
        )}
        <TransmitSection />
        {config && <ConnectionSection config={config} />}
      </ScrollContent>
    </Screen>
  )
}
