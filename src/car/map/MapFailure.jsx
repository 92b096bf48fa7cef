import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../styles'
import { EmptyState } from '../../ui'

/** Replaces the failure state of BaseMap, whose description asks for a restart on the phone. */
export function MapFailure() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  return (
    <View style={styles.container}>
      <EmptyState icon="map-marker-off" title={t('map.unavailable.title')} />
    </View>
  )
}

const createStyles = ({ colors }) => ({
  container: { flex: 1, backgroundColor: colors.background }
})
