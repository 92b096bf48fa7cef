import { FREE_PLAN_LIMITS } from '@widepath/domain'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { openPaywall, selectIsPremium } from '../../store/premium'
import { Banner } from '../Banner'

const ICONS_BY_REASON = {
  followLimit: 'star-outline',
  trackLimit: 'map-marker-path',
  history: 'history',
  telemetryCharts: 'chart-line'
}

/** An inline offer that opens the Paywall with `reason`. Subscribers see nothing. */
export function PremiumBanner({ reason, style }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isPremium = useSelector(selectIsPremium)
  if (isPremium) return null

  return (
    <Banner
      icon={ICONS_BY_REASON[reason]}
      message={t(`premium.banners.${reason}`, FREE_PLAN_LIMITS)}
      action={{ label: t('premium.banners.action'), onPress: () => dispatch(openPaywall({ reason })) }}
      style={style}
    />
  )
}
