/** Chip props for each internet status and each kind of connected TNC. */
export const APPEARANCE_BY_CONNECTION = {
  online: { icon: 'web', tone: 'success' },
  connecting: { icon: 'web-clock', tone: 'inactive' },
  delayed: { icon: 'clock-alert-outline', tone: 'warning' },
  offline: { icon: 'cloud-off-outline', tone: 'inactive' },
  ble: { icon: 'bluetooth', tone: 'success' },
  tcp: { icon: 'lan', tone: 'success' }
}
