import { ButtonRow, CheckboxField, Panel, SelectField } from './fields'
import { usePhoneState } from './usePhoneState'
import { HOME_POSITION } from '../phone/presets'

const GPS_MODE_LABELS = { parked: 'Parked', driving: 'Driving', noSignal: 'No signal' }

function getGpsMode({ position, driveDistanceKm }) {
  if (driveDistanceKm !== null) return 'driving'
  return position ? 'parked' : 'noSignal'
}

function setGpsMode(phone, gpsMode) {
  if (gpsMode === 'driving') phone.startDrive()
  if (gpsMode === 'noSignal') phone.setPosition(null)
  if (gpsMode === 'parked')
    phone.setPosition({ ...HOME_POSITION, ...phone.getState().position, speedKmh: 0, courseDeg: null })
}

function restartApp() {
  window.parent.location.reload()
}

function resetPhone() {
  // The app keeps writing until the page unloads.
  window.addEventListener('pagehide', () => localStorage.clear())
  restartApp()
}

export function PhonePanel({ phone }) {
  const phoneState = usePhoneState(phone)
  return (
    <Panel title="Phone">
      <CheckboxField label="Internet" isChecked={phoneState.isConnected} onChange={phone.setConnected} />
      <CheckboxField label="App in the foreground" isChecked={phoneState.isForeground} onChange={phone.setForeground} />
      <SelectField
        label="GPS"
        value={getGpsMode(phoneState)}
        labelsByValue={GPS_MODE_LABELS}
        onChange={gpsMode => setGpsMode(phone, gpsMode)}
      />
      <ButtonRow>
        <button onClick={restartApp}>Restart app</button>
        <button onClick={resetPhone}>Reset phone</button>
      </ButtonRow>
    </Panel>
  )
}
