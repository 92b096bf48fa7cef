import { useNavigation } from '@react-navigation/native'
import { useEffect, useRef } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { showNotice } from '../../store/notices'
import { selectIsPremium } from '../../store/premium'

/** When premium starts, closes the screen and dispatches the action that the free plan had blocked. */
export function useCloseOnUpgrade(pendingAction) {
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const isPremium = useSelector(selectIsPremium)
  const wasPremiumRef = useRef(isPremium)

  useEffect(() => {
    const hasUpgraded = isPremium && !wasPremiumRef.current
    wasPremiumRef.current = isPremium
    if (!hasUpgraded) return

    if (navigation.isFocused()) navigation.goBack()
    dispatch(showNotice({ messageKey: 'premium.active.notice' }))
    if (pendingAction) dispatch(pendingAction)
  }, [dispatch, isPremium, navigation, pendingAction])
}
