import { DAY_MS, FREE_PLAN_LIMITS, PREMIUM_PLAN_LIMITS } from '@widepath/domain'
import { useTranslation } from 'react-i18next'

import { ComparisonRow } from './ComparisonRow'
import { Card, useFormatters } from '../../../ui'

export function PlanComparison() {
  const { t } = useTranslation()
  const { formatDuration, formatNumber } = useFormatters()
  return (
    <Card>
      <ComparisonRow
        aria-hidden
        accessible={false}
        free={t('premium.comparison.free')}
        premium={t('premium.comparison.premium')}
      />
      <ComparisonRow
        feature={t('premium.comparison.follows')}
        free={formatNumber(FREE_PLAN_LIMITS.maxFollowCount)}
        premium={t('premium.comparison.unlimited')}
      />
      <ComparisonRow
        feature={t('premium.comparison.history')}
        free={formatDuration(FREE_PLAN_LIMITS.historyDurationMs)}
        premium={t('premium.comparison.days', { count: PREMIUM_PLAN_LIMITS.historyDurationMs / DAY_MS })}
      />
      <ComparisonRow
        feature={t('premium.comparison.tracks')}
        free={formatNumber(FREE_PLAN_LIMITS.maxTrackCount)}
        premium={t('premium.comparison.unlimited')}
      />
      <ComparisonRow
        feature={t('premium.comparison.telemetry')}
        free={t('premium.comparison.notIncluded')}
        freeIcon="minus"
        premium={t('premium.comparison.included')}
        premiumIcon="check"
      />
    </Card>
  )
}
