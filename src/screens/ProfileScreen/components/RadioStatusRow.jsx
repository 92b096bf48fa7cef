import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { ListRow } from '../../../ui'
import { useTncStatusText } from '../../../ui/transmit'

export function RadioStatusRow() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const statusText = useTncStatusText()
  return (
    <ListRow
      icon="radio-handheld"
      title={t('radio.title')}
      description={statusText}
      onPress={() => navigation.navigate('Radio')}
    />
  )
}
