import { addListener } from '@reduxjs/toolkit'

import { connectCar, disconnectCar, showCarAlert, updateCarDisplay } from '../store/car'
import { CarMapRoot } from './map/CarMapRoot'
import { buildAlert } from './templates/alerts'
import { buildHeaderActions, selectHeaderInputs } from './templates/headerActions'
import { buildMapButtons, selectMapButtonInputs } from './templates/mapButtons'
import { buildMapConfig } from './templates/mapConfig'
import { buildNavigation, selectNavigationInputs } from './templates/navigation'
import { selectTextContext } from './templates/textContext'
import { watchList } from './watchList'
import { watchStatus } from './watchStatus'
import { watchSelector } from '../store/effects'
import { reportError } from '../store/runtime'

function watchMapTemplate(startListening, session) {
  watchSelector(startListening, selectMapButtonInputs, (inputs, { dispatch }) =>
    session.setMapButtons(buildMapButtons(inputs, dispatch))
  )
  watchSelector(startListening, selectHeaderInputs, (inputs, { dispatch }) =>
    session.setHeaderActions(buildHeaderActions(inputs, dispatch))
  )
  watchSelector(startListening, selectNavigationInputs, (inputs, { extra: { car } }) =>
    session.setNavigation(inputs && buildNavigation(inputs, car.getPlatform()))
  )
  startListening({
    actionCreator: showCarAlert,
    effect: ({ payload: alert }, { dispatch, getState }) =>
      session.showAlert(buildAlert(alert, selectTextContext(getState()), dispatch))
  })
}

/** Keeps the connected car's templates equal to the store. Returns the function that ends the session. */
export function runCarSession({ store, services }) {
  const { dispatch } = store
  const MapRoot = rootProps => <CarMapRoot {...rootProps} store={store} services={services} />
  const session = services.car.openSession(buildMapConfig(MapRoot, dispatch), {
    onInsetsChange: insets => dispatch(updateCarDisplay({ insets })),
    onError: error => dispatch(reportError(error))
  })

  const listenerRemovers = []
  const startListening = options => listenerRemovers.push(dispatch(addListener(options)))
  watchMapTemplate(startListening, session)
  watchList(startListening, session, services.car.getPlatform())
  watchStatus(startListening)
  dispatch(connectCar())

  return () => {
    listenerRemovers.forEach(removeListener => removeListener())
    session.close()
    dispatch(disconnectCar())
  }
}
