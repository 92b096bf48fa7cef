import { useState } from 'react'

import { ButtonRow, CheckboxField, Panel, SelectField } from './fields'

const OUTCOME_LABELS = { purchased: 'Succeeds', cancelled: 'Is canceled', pending: 'Stays pending', failed: 'Fails' }

export function StorePanel({ services: { billing } }) {
  const [isAvailable, setIsAvailable] = useState(true)
  const [outcome, setOutcome] = useState('purchased')

  function handleAvailabilityChange(isChecked) {
    billing.setErrorCode(isChecked ? null : 'unavailable')
    setIsAvailable(isChecked)
  }

  function handleOutcomeChange(selectedOutcome) {
    billing.setPurchaseOutcome(selectedOutcome)
    setOutcome(selectedOutcome)
  }

  return (
    <Panel title="Store">
      <CheckboxField label="Available" isChecked={isAvailable} onChange={handleAvailabilityChange} />
      <SelectField
        label="Next purchase"
        value={outcome}
        labelsByValue={OUTCOME_LABELS}
        onChange={handleOutcomeChange}
      />
      <ButtonRow>
        <button onClick={billing.approvePendingPurchase}>Approve pending</button>
        <button onClick={billing.expireSubscription}>End subscription</button>
      </ButtonRow>
    </Panel>
  )
}
