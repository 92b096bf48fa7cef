import { Panel, SelectField } from './fields'
import { usePhoneState } from './usePhoneState'

const PERMISSION_LABELS = {
  location: 'Location',
  backgroundLocation: 'Background location',
  notifications: 'Notifications',
  bluetooth: 'Bluetooth'
}
const STATUS_LABELS = { requestable: 'Allow when asked', granted: 'Allowed', blocked: 'Denied' }

export function PermissionsPanel({ phone }) {
  const { permissions } = usePhoneState(phone)
  return (
    <Panel title="Permissions">
      {Object.entries(PERMISSION_LABELS).map(([name, label]) => (
        <SelectField
          key={name}
          label={label}
          value={permissions[name] ?? 'requestable'}
          labelsByValue={STATUS_LABELS}
          onChange={status => phone.setPermission(name, status)}
        />
      ))}
    </Panel>
  )
}
