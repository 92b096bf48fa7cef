import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { APPEARANCE_BY_CONNECTION } from './connectionAppearance'
import { selectConnectionStatus } from '../../../store/connection'
import { selectIsTncConnected, selectTncKind } from '../../../store/tnc'
import { ListRow, MenuSheet } from '../../../ui'

function selectRadioStatus(state) {
  if (selectIsTncConnected(state)) return 'connected'
  return selectTncKind(state) ? 'disconnected' : 'none'
}

/** Explains the state of both sources of stations. */
export function ConnectionSheet({ isVisible, onDismiss }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const internetStatus = useSelector(selectConnectionStatus)
  const radioStatus = useSelector(selectRadioStatus)

  function handleRadioPress() {
    onDismiss()
    navigation.navigate('Radio')
  }

  return (
    <MenuSheet isVisible={isVisible} title={t('map.connection.title')} onDismiss={onDismiss}>
      <ListRow
        icon={APPEARANCE_BY_CONNECTION[internetStatus].icon}
        title={t('map.connection.internet')}
        description={t(`map.connection.internetStatus.${internetStatus}`)}
      />
      <ListRow
        icon="radio-handheld"
        title={t('map.connection.radio')}
        description={t(`map.connection.radioStatus.${radioStatus}`)}
        onPress={handleRadioPress}
      />
    </MenuSheet>
  )
}
