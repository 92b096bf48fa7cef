import { ButtonRow, OutputField, Panel } from './fields'
import { usePolledValue } from './usePolledValue'

export function NotificationsPanel({ services: { notifications }, phone }) {
  const notification = usePolledValue(() => notifications.getDisplayedNotifications().at(-1))

  function handlePress() {
    phone.setForeground(true)
    notifications.pressNotification(notification.id)
  }

  return (
    <Panel title="Notifications">
      <OutputField label="Latest">{notification && `${notification.title}: ${notification.body}`}</OutputField>
      <ButtonRow>
        <button disabled={!notification} onClick={handlePress}>
          Tap notification
        </button>
      </ButtonRow>
    </Panel>
  )
}
