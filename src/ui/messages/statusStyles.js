/** The icon and theme colour of each status of an outgoing message. */
export const STYLE_BY_STATUS = {
  queued: { icon: 'clock-outline', color: 'onSurfaceVariant' },
  sent: { icon: 'check', color: 'onSurfaceVariant' },
  acked: { icon: 'check-all', color: 'success' },
  rejected: { icon: 'cancel', color: 'error' },
  failed: { icon: 'alert-circle-outline', color: 'error' }
}
