import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectTncConfig, selectTncLink } from '../../store/tnc'
import { ListRow, Screen, ScrollContent, Section } from '../../ui'
import { RfPathRow } from './components/RfPathRow'
import { SavedTnc } from './components/SavedTnc'
import { TncPicker } from './components/TncPicker'
import { TransmitStatusRow } from './components/TransmitStatusRow'

export function RadioScreen() {
  const { t } = useTranslation()
  const config = useSelector(selectTncConfig)
  const { status, errorCode } = useSelector(selectTncLink)
  return (
    <Screen title={t('radio.title')}>
      {/* The key closes the picker and scrolls to the status card when another TNC is chosen. */}
      <ScrollContent key={JSON.stringify(config)}>
        {config ? <SavedTnc config={config} /> : <TncPicker />}
        <Section title={t('radio.transmitting')}>
          {status === 'connected' && errorCode === null && <TransmitStatusRow />}
          <RfPathRow />
          <ListRow icon="volume-off" description={t('radio.audioNote')} />
        </Section>
      </ScrollContent>
    </Screen>
  )
}
