import { useTranslation } from 'react-i18next'

import { useStyles } from '../../../styles'
import { Button, Card } from '../../../ui'
import { StatusHeading } from '../../../ui/StatusHeading'
import { useGpsStatus } from '../useGpsStatus'
import { useStartAction } from '../useStartAction'

export function StartCard() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { status, icon, tone } = useGpsStatus()
  const startAction = useStartAction()
  return (
    <Card style={styles.card}>
      <StatusHeading
        aria-live="polite"
        icon={icon}
        tone={tone}
        title={t(`tracks.gps.${status}.title`)}
        description={t(`tracks.gps.${status}.description`)}
      />
      <Button {...startAction} />
    </Card>
  )
}

const createStyles = ({ sizes }) => ({
  card: { marginTop: sizes.margin, marginHorizontal: sizes.margin }
})
