import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { useDispatch } from 'react-redux'

import { updateSettings } from '../../store/settings'
import { useStyles, useTheme } from '../../styles'
import { Button, FocusedStatusBar, IconButton, usePermission, useSizeClass } from '../../ui'
import { LocationPage } from './components/LocationPage'
import { PageIndicator } from './components/PageIndicator'
import { ThemePage } from './components/ThemePage'
import { WelcomePage } from './components/WelcomePage'

const PAGES = [WelcomePage, ThemePage, LocationPage]

/** Each page is an entry of the stack, so that the system's back gesture returns to the previous one. */
export function OnboardingScreen({ navigation, route }) {
  const styles = useStyles(createStyles)
  const { dark } = useTheme()
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { action: locationAction } = usePermission('location')
  const { isShort } = useSizeClass()
  const pageIndex = route.params?.pageIndex ?? 0
  const Page = PAGES[pageIndex]

  const completeOnboarding = () => dispatch(updateSettings({ hasCompletedOnboarding: true }))

  async function handleAllowLocation() {
    await locationAction.onPress()
    completeOnboarding()
  }

  return (
    <SafeAreaView style={styles.screen}>
      <FocusedStatusBar hasDarkBackground={dark} />
      <View style={styles.topBar}>
        {pageIndex > 0 && <IconButton icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} />}
        <Button variant="text" label={t('onboarding.skip')} onPress={completeOnboarding} style={styles.skipButton} />
      </View>
      <View style={isShort ? styles.row : styles.column}>
        <Page />
        <View style={[styles.footer, isShort && styles.sideFooter]}>
          <PageIndicator pageIndex={pageIndex} pageCount={PAGES.length} />
          {Page === LocationPage ? (
            <>
              <Button label={locationAction.label} onPress={handleAllowLocation} />
              <Button variant="tonal" label={t('common.notNow')} onPress={completeOnboarding} />
            </>
          ) : (
            <Button
              label={t('common.continue')}
              onPress={() => navigation.push('Onboarding', { pageIndex: pageIndex + 1 })}
            />
          )}
        </View>
      </View>
    </SafeAreaView>
  )
}

const createStyles = ({ colors, space }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  topBar: { flexDirection: 'row', paddingHorizontal: space },
  skipButton: { marginLeft: 'auto' },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: space * 60 },
  row: { flex: 1, flexDirection: 'row' },
  sideFooter: { justifyContent: 'center', width: '40%' },
  footer: { gap: space, paddingHorizontal: space * 3, paddingBottom: space * 2 }
})
