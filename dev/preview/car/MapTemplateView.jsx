import { AlertCard } from './AlertCard'
import { EstimatesCard } from './EstimatesCard'
import { ManeuverCard } from './ManeuverCard'
import { TemplateButton } from './TemplateButton'
import { getHeaderActions } from '../../fakes/headUnit/readTemplates'

export function MapTemplateView({ headUnit, state }) {
  const { map, maneuver, destination, alert, isPanMode } = state
  const togglePanMode = () => headUnit.setPanMode(!isPanMode)
  return (
    <>
      <div className="header-actions">
        {getHeaderActions(state).map((button, index) => (
          <TemplateButton key={index} button={button} />
        ))}
      </div>
      <div className="map-buttons">
        {map.mapButtons?.map((button, index) => (
          <TemplateButton
            key={index}
            button={button}
            onPress={button.type === 'pan' ? togglePanMode : button.onPress}
          />
        ))}
      </div>
      <div className="cards">
        {maneuver && <ManeuverCard maneuver={maneuver} />}
        {alert && <AlertCard alert={alert} onActionPress={headUnit.pressAlertAction} />}
        {destination && <EstimatesCard travelEstimates={destination.travelEstimates} />}
      </div>
    </>
  )
}
