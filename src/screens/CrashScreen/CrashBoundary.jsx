import { ErrorBoundary } from 'react-error-boundary'
import { useDispatch } from 'react-redux'

import { CrashScreen } from './CrashScreen'
import { recordCrash } from '../../store/crashReports'

/** Reports a rendering error and shows the recovery screen. The store and its effects keep running. */
export function CrashBoundary({ children }) {
  const dispatch = useDispatch()

  function handleError(error, { componentStack }) {
    dispatch(recordCrash({ error, origin: 'render', componentStack }))
  }

  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={handleError}>
      {children}
    </ErrorBoundary>
  )
}
