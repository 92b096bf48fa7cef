import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native'
import { useEffect, useMemo, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { clearRequestedRoute, selectRequestedRoute } from '../store/runtime'

function createNavigationTheme({ dark, colors }) {
  return {
    ...DefaultTheme,
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.header,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error
    }
  }
}

/** Provides the navigation context, and opens each route requested through the store. */
export function NavigationProvider({ theme, children }) {
  const dispatch = useDispatch()
  const navigationRef = useNavigationContainerRef()
  const requestedRoute = useSelector(selectRequestedRoute)
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme])
  const [isReady, setIsReady] = useState(false)

  useEffect(() => {
    if (!isReady || !requestedRoute) return
    dispatch(clearRequestedRoute())
    navigationRef.navigate(requestedRoute.name, requestedRoute.params, { pop: true })
  }, [dispatch, isReady, navigationRef, requestedRoute])

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} onReady={() => setIsReady(true)}>
      {children}
    </NavigationContainer>
  )
}
