import { CheckboxField, OutputField, Panel, SelectField } from './fields'
import { HeadUnit } from '../car/HeadUnit'
import { useHeadUnitState } from '../car/useHeadUnitState'

const CONNECTION_LABELS = { none: 'Not connected', android: 'Android Auto', ios: 'CarPlay' }

export function CarPanel({ services }) {
  const { headUnit } = services.car
  const { isConnected, platform, colorScheme, openedUrl } = useHeadUnitState(headUnit)

  function handleConnectionChange(connection) {
    headUnit.disconnect()
    if (connection !== 'none') headUnit.connect({ platform: connection })
  }

  return (
    <Panel title="Car">
      <SelectField
        label="Head unit"
        value={isConnected ? platform : 'none'}
        labelsByValue={CONNECTION_LABELS}
        onChange={handleConnectionChange}
      />
      {isConnected && (
        <>
          <CheckboxField
            label="Night"
            isChecked={colorScheme === 'dark'}
            onChange={isNight => headUnit.setColorScheme(isNight ? 'dark' : 'light')}
          />
          <OutputField label="Opened in Maps">{openedUrl}</OutputField>
        </>
      )}
      <HeadUnit headUnit={headUnit} />
    </Panel>
  )
}
