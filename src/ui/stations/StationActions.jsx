import { useNavigation } from '@react-navigation/native'
import { normalizeStationId } from '@widepath/aprs'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { openUrl } from '../../store/notices'
import { buildDirectionsUrl } from '../../tools/directionsUrl'
import { Button } from '../Button'
import { ButtonRow } from '../ButtonRow'
import { useServices } from '../ServicesContext'

/** The Message and Directions buttons, followed by `children`. An object cannot receive messages, but its owner can. */
export function StationActions({ station, messageVariant = 'tonal', hasIcons = true, children }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const { platform } = useServices().device
  const peer = normalizeStationId(station.ownerCallsign ?? station.id)
  return (
    <ButtonRow>
      <Button
        variant={messageVariant}
        icon={hasIcons && 'message-text'}
        label={station.ownerCallsign ? t('station.messageOwner') : t('station.message')}
        onPress={() => navigation.navigate('Conversation', { peer })}
      />
      {station.lat !== null && (
        <Button
          variant="tonal"
          icon={hasIcons && 'directions'}
          label={t('station.directions')}
          onPress={() => dispatch(openUrl(buildDirectionsUrl(station, platform)))}
        />
      )}
      {children}
    </ButtonRow>
  )
}
