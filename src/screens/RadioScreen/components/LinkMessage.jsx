import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectHasBackgroundFailure } from '../../../store/background'
import { selectTncKind } from '../../../store/tnc'
import { Banner, Text, useServices } from '../../../ui'

/** Says what is wrong with `link` and what to do about it. */
export function LinkMessage({ link: { status, errorCode } }) {
  const { t } = useTranslation()
  const { platform } = useServices().device
  const kind = useSelector(selectTncKind)
  const hasBackgroundFailure = useSelector(selectHasBackgroundFailure)

  if (errorCode) {
    const paragraphs = [t(`radio.errors.${errorCode}`)]
    if (errorCode === 'hostUnreachable') paragraphs.push(t(`radio.networkHints.${platform}`))
    return <Banner tone="error" icon="alert-circle-outline" message={paragraphs.join('\n\n')} />
  }
  if (status === 'connecting') {
    return (
      <Text variant="secondary" color="onSurfaceVariant">
        {t(`radio.link.connectingHints.${kind}`)}
      </Text>
    )
  }
  if (status === 'connected' && hasBackgroundFailure) {
    return <Banner tone="warning" icon="battery-alert-variant-outline" message={t('radio.backgroundFailure')} />
  }
  return null
}
