import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectPackets } from '../../../store/history'
import { copyText } from '../../../store/notices'
import { ActionSheet } from '../../../ui'

export function StationMenu({ stationId, ...sheetProps }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const latestPacket = useSelector(state => selectPackets(state, stationId)[0])
  const actions = [
    { icon: 'content-copy', label: t('station.copyCallsign'), onPress: () => dispatch(copyText(stationId)) },
    latestPacket && {
      icon: 'code-tags',
      label: t('station.packets.copy'),
      description: t('station.packets.latest'),
      onPress: () => dispatch(copyText(latestPacket.raw))
    }
  ]
  return <ActionSheet stationId={stationId} actions={actions.filter(Boolean)} {...sheetProps} />
}
