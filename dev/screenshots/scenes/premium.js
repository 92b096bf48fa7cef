import { useColorScheme } from 'react-native'
import { PaperProvider } from 'react-native-paper'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { CrashScreen } from '../../../src/screens/CrashScreen/CrashScreen'
import { THEMES } from '../../../src/styles'
import { grantPremium } from '../../fakes/grantPremium'

const SETTINGS_ROUTE = { name: 'Settings' }

const createPendingPromise = () => new Promise(() => {})
const buildPaywallScene = (name, reason, fields) => ({
  name,
  stations: 'none',
  route: { name: 'Paywall', params: { reason } },
  ...fields
})

async function tapSubscribe({ tap, scrollTo }) {
  await tap('premium.plans.yearly.subscribe', { price: '$19.99' })
  await scrollTo('premium.terms')
}

const buildOutcomeScene = outcome =>
  buildPaywallScene(outcome, 'followLimit', {
    configure: ({ billing }) => billing.setPurchaseOutcome(outcome),
    act: tapSubscribe
  })

// A real rendering error would be logged, which fails a scene.
function CrashRoot() {
  const colorScheme = useColorScheme()
  return (
    <SafeAreaProvider>
      <PaperProvider theme={THEMES[colorScheme]}>
        <CrashScreen />
      </PaperProvider>
    </SafeAreaProvider>
  )
}

export const scenes = [
  ...['followLimit', 'trackLimit', 'telemetryCharts'].map(reason => buildPaywallScene(reason, reason)),
  buildPaywallScene('monthly', 'history', { act: ({ tap }) => tap('premium.plans.monthly.name') }),
  buildPaywallScene('loading', null, {
    configure: ({ billing }) => Object.assign(billing, { getPlans: createPendingPromise })
  }),
  buildPaywallScene('unavailable', null, { configure: ({ billing }) => billing.setErrorCode('unavailable') }),
  buildPaywallScene('offline', null, { act: ({ disconnectNetwork }) => disconnectNetwork() }),
  buildPaywallScene('purchasing', 'followLimit', {
    configure: ({ billing }) => Object.assign(billing, { purchase: createPendingPromise }),
    act: tapSubscribe
  }),
  ...['pending', 'cancelled', 'failed'].map(buildOutcomeScene),
  buildPaywallScene('activating', 'followLimit', {
    configure: ({ auth }) => auth.setReachable(false),
    act: tapSubscribe
  }),
  buildPaywallScene('subscribed', null, { arrange: grantPremium }),
  {
    name: 'settingsNothingToRestore',
    route: SETTINGS_ROUTE,
    async act({ tap, scrollTo }) {
      await tap('premium.restore')
      await scrollTo('premium.failures.nothingToRestore')
    }
  },
  {
    name: 'settingsSubscribed',
    route: SETTINGS_ROUTE,
    arrange: grantPremium,
    act: ({ scrollTo }) => scrollTo('premium.manage')
  },
  { name: 'crash', stations: 'none', Root: CrashRoot }
]
