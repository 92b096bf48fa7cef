import { normalizeStationId } from '@widepath/aprs'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { Conversation } from './components/Conversation'
import { showStationOnMap } from '../../store/map'
import { selectAreMessagesLoaded } from '../../store/messages'
import { Screen } from '../../ui'
import { ConversationMenu, HistoryPlaceholder, usePeerDescription, usePeerStation } from '../../ui/messages'

export function ConversationScreen({ navigation, route }) {
  const peer = normalizeStationId(route.params.peer)
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const areMessagesLoaded = useSelector(selectAreMessagesLoaded)
  const hasPosition = usePeerStation(peer)?.lat != null
  const subtitle = usePeerDescription(peer)
  const [isMenuOpen, setIsMenuOpen] = useState(false)

  function openMenu() {
    Keyboard.dismiss()
    setIsMenuOpen(true)
  }

  const mapAction = {
    icon: 'map-marker-outline',
    label: t('messages.actions.showOnMap'),
    onPress: () => dispatch(showStationOnMap(peer))
  }
  const menuAction = { icon: 'dots-vertical', label: t('common.moreActions'), onPress: openMenu }

  return (
    <Screen stationId={peer} subtitle={subtitle} actions={hasPosition ? [mapAction, menuAction] : [menuAction]}>
      {areMessagesLoaded ? <Conversation key={peer} peer={peer} /> : <HistoryPlaceholder />}
      <ConversationMenu
        peer={peer}
        isVisible={isMenuOpen}
        onDismiss={() => setIsMenuOpen(false)}
        onDeleted={() => navigation.goBack()}
      />
    </Screen>
  )
}
