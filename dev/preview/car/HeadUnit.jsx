import { ListTemplateView } from './ListTemplateView'
import { MapSurface, SCREEN_SIZE } from './MapSurface'
import { MapTemplateView } from './MapTemplateView'
import { useHeadUnitState } from './useHeadUnitState'

/** Draws the template objects that the app has sent to the simulated `headUnit`. A real car has its own style. */
export function HeadUnit({ headUnit }) {
  const state = useHeadUnitState(headUnit)
  const TemplateView = state.list ? ListTemplateView : MapTemplateView
  return (
    <>
      <link rel="stylesheet" href="/headUnit.css" precedence="default" />
      {state.map && (
        <div
          className="head-unit"
          role="region"
          aria-label="Car screen"
          style={{ ...SCREEN_SIZE, colorScheme: state.colorScheme }}
        >
          <MapSurface headUnit={headUnit} state={state} />
          <TemplateView headUnit={headUnit} state={state} />
        </div>
      )}
    </>
  )
}
