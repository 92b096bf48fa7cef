import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Button, Card } from '../../../ui'
import { StatusHeading } from '../../../ui/StatusHeading'

export function ListenerCard() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Card>
      <StatusHeading
        icon="headphones"
        tone="info"
        title={t('profile.listener.title')}
        description={t('profile.listener.description')}
      />
      <Button label={t('profile.listener.action')} onPress={() => navigation.navigate('Identity')} />
    </Card>
  )
}
