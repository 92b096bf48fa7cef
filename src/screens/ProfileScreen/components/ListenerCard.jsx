import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useStyles } from '../../../styles'
import { Card, EmptyState } from '../../../ui'

export function ListenerCard() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Card style={styles.card}>
      <EmptyState
        isInline
        icon="headphones"
        title={t('profile.listener.title')}
        description={t('profile.listener.description')}
        action={{ label: t('profile.listener.action'), onPress: () => navigation.navigate('Identity') }}
      />
    </Card>
  )
}

const createStyles = () => ({
  card: { padding: 0 }
})
