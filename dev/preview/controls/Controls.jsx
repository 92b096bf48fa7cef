import { TEST_LOGIN } from '../../testLogins'
import { renderRoot } from '../renderRoot'
import { CarPanel } from './CarPanel'
import { NotificationsPanel } from './NotificationsPanel'
import { PermissionsPanel } from './PermissionsPanel'
import { PhonePanel } from './PhonePanel'
import { RadioPanel } from './RadioPanel'
import { StorePanel } from './StorePanel'
import { SystemPanel } from './SystemPanel'

function Controls(panelProps) {
  return (
    <div>
      <h1>Widepath preview</h1>
      <p>
        Nothing goes on the air. To transmit to the simulator, enter callsign <b>{TEST_LOGIN.callsign}</b> and passcode{' '}
        <b>{TEST_LOGIN.passcode}</b> under Profile.
      </p>
      <CarPanel {...panelProps} />
      <PhonePanel {...panelProps} />
      <PermissionsPanel {...panelProps} />
      <RadioPanel {...panelProps} />
      <StorePanel {...panelProps} />
      <NotificationsPanel {...panelProps} />
      <SystemPanel {...panelProps} />
    </div>
  )
}

/** Renders the controls into the page around the phone's frame, if any. `panelProps` is `{ store, services, phone }`. */
export async function renderControls(panelProps) {
  const rootTag = window.parent.document.getElementById('controls')
  if (rootTag) await renderRoot(() => <Controls {...panelProps} />, rootTag)
}
