import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { StatusCard } from '../../../ui'

export function ListenerCard() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <StatusCard
      icon="headphones"
      tone="info"
      title={t('profile.listener.title')}
      description={t('profile.listener.description')}
      action={{ label: t('profile.listener.action'), onPress: () => navigation.navigate('Identity') }}
    />
  )
}
