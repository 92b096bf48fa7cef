import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsTncConnected } from '../../../store/tnc'
import { EmptyState } from '../../../ui'

export function EmptyMonitor() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isConnected = useSelector(selectIsTncConnected)

  if (isConnected) {
    return (
      <EmptyState
        icon="access-point"
        title={t('monitor.listeningTitle')}
        description={t('monitor.listeningDescription')}
      />
    )
  }
  const action = {
    label: t('radio.picker.title'),
    onPress: () => navigation.navigate('Radio', undefined, { pop: true })
  }
  return (
    <EmptyState
      icon="radio-handheld"
      title={t('monitor.disconnectedTitle')}
      description={t('monitor.disconnectedDescription')}
      action={action}
    />
  )
}
