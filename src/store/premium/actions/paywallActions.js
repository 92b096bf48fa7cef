import { requestRoute } from '../../runtime'

/**
 * Opens the Paywall. `reason` is 'followLimit', 'trackLimit', 'history', 'telemetryCharts' or null.
 * The plain action `pendingAction` is dispatched if premium starts before the user closes the Paywall.
 */
export const openPaywall = ({ reason = null, pendingAction = null } = {}) =>
  requestRoute({ name: 'Paywall', params: { reason, pendingAction } })
