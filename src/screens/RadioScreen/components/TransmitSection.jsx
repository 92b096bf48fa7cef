import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { RfPathRow } from './RfPathRow'
import { TransmitStatusRow } from './TransmitStatusRow'
import { selectCallsign } from '../../../store/profile'
import { selectTncLink } from '../../../store/tnc'
import { ListRow, Section } from '../../../ui'
import { TransmitPathControl } from '../../../ui/transmit'

export function TransmitSection() {
  const { t } = useTranslation()
  const hasCallsign = useSelector(selectCallsign) !== null
  const { status, errorCode } = useSelector(selectTncLink)
  const isLinkUsable = status === 'connected' && errorCode === null
  return (
    <Section title={t('radio.transmitting')}>
      {isLinkUsable && hasCallsign && <TransmitPathControl />}
      {isLinkUsable && <TransmitStatusRow />}
      <RfPathRow />
      <ListRow icon="volume-off" description={t('radio.audioNote')} />
    </Section>
  )
}
