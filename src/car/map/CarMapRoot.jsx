import { useEffect } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { ThemeProvider } from 'react-native-paper'
import { Provider as StoreProvider, useDispatch, useSelector } from 'react-redux'

import { CarMap } from './CarMap'
import { selectCarDisplay, updateCarDisplay } from '../../store/car'
import { recordCrash } from '../../store/crashReports'
import { THEMES } from '../../styles'
import { ServicesContext } from '../../ui'

// Day and night follow the car's light sensor, whatever the phone's theme is.
function ThemedCarMap({ initialColorScheme, width, height }) {
  const dispatch = useDispatch()
  const colorScheme = useSelector(state => selectCarDisplay(state).colorScheme) ?? initialColorScheme

  useEffect(() => {
    dispatch(updateCarDisplay({ size: { width, height } }))
  }, [dispatch, width, height])

  // The car draws the templates itself, so they keep working after a rendering error.
  const handleError = (error, { componentStack }) => dispatch(recordCrash({ error, origin: 'render', componentStack }))

  return (
    <ThemeProvider theme={THEMES[colorScheme]}>
      <ErrorBoundary fallback={null} onError={handleError}>
        <CarMap />
      </ErrorBoundary>
    </ThemeProvider>
  )
}

/** The root of the React tree on the car's map surface. The library provides `colorScheme` and `window`. */
export function CarMapRoot({ store, services, colorScheme, window: { width, height } }) {
  return (
    <StoreProvider store={store}>
      <ServicesContext value={services}>
        <ThemedCarMap initialColorScheme={colorScheme} width={width} height={height} />
      </ServicesContext>
    </StoreProvider>
  )
}
