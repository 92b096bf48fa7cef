import { useTranslation } from 'react-i18next'
import { ScrollView, StatusBar } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { useStyles, useTheme } from '../../styles'
import { EmptyState, Text } from '../../ui'

export function CrashScreen({ resetErrorBoundary }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const theme = useTheme()
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          isInline
          icon="alert-circle-outline"
          title={t('crash.title')}
          description={t('crash.description')}
          action={{ label: t('crash.recover'), onPress: () => resetErrorBoundary() }}
        />
        <Text variant="caption" color="onSurfaceVariant" style={styles.reportNotice}>
          {t('crash.reportNotice')}
        </Text>
      </ScrollView>
    </SafeAreaView>
  )
}

const createStyles = ({ colors, space }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center' },
  reportNotice: { paddingHorizontal: space * 4, paddingBottom: space * 2, textAlign: 'center' }
})
