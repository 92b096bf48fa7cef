import { useState } from 'react'

import { ButtonRow, CheckboxField, Panel } from './fields'

const SAMPLE_LINE = 'QK6SUM-7>APRS,QN6DBL-3*,WIDE2-1:!3755.43N/12235.78W[On Mt Tamalpais'

export function RadioPanel({ services: { tnc } }) {
  const [isBluetoothOn, setIsBluetoothOn] = useState(true)
  const [isPaired, setIsPaired] = useState(true)

  function handleBluetoothChange(isChecked) {
    setIsBluetoothOn(isChecked)
    tnc.setBluetoothOn(isChecked)
  }

  function handlePairingChange(isChecked) {
    setIsPaired(isChecked)
    tnc.writeErrorCode = isChecked ? null : 'pairingRequired'
  }

  return (
    <Panel title="Radio">
      <p>
        For live traffic and replies, open Profile, Radio, Network and connect to{' '}
        <b>localhost:{window.backendSettings.kissPort}</b>. These controls drive the Bluetooth TNCs.
      </p>
      <CheckboxField label="Bluetooth on" isChecked={isBluetoothOn} onChange={handleBluetoothChange} />
      <CheckboxField label="TNC paired" isChecked={isPaired} onChange={handlePairingChange} />
      <ButtonRow>
        <button onClick={() => tnc.receiveLine(SAMPLE_LINE)}>Receive packet</button>
        <button onClick={() => tnc.dropLink()}>Drop link</button>
      </ButtonRow>
    </Panel>
  )
}
