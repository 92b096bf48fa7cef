import { useTranslation } from 'react-i18next'

import { useStyles } from '../../../styles'
import { StatusCard } from '../../../ui'
import { useGpsStatus } from '../useGpsStatus'
import { useStartAction } from '../useStartAction'

export function StartCard() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { status, icon, tone } = useGpsStatus()
  const startAction = useStartAction()
  return (
    <StatusCard
      icon={icon}
      tone={tone}
      title={t(`tracks.gps.${status}.title`)}
      description={t(`tracks.gps.${status}.description`)}
      action={startAction}
      style={styles.card}
    />
  )
}

const createStyles = ({ sizes }) => ({
  card: { marginTop: sizes.margin, marginHorizontal: sizes.margin }
})
