import { View } from 'react-native'

import { useStyles, useTheme } from '../styles'
import { Button } from './Button'
import { Card } from './Card'
import { useSizeClass } from './hooks/useSizeClass'
import { Icon } from './Icon'
import { Text } from './Text'
import { COLORS_BY_TONE } from './tones'

/** The top of a status card: an icon in the colours of `tone` beside a title, a description and any `children`. */
export function StatusHeading({ icon, tone, title, description, children, ...viewProps }) {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const { hasLargeText } = useSizeClass()
  const { background, foreground } = COLORS_BY_TONE[tone]
  return (
    <View accessible style={styles.heading} {...viewProps}>
      {!hasLargeText && (
        <View style={[styles.badge, { backgroundColor: colors[background] }]}>
          <Icon name={icon} color={foreground} />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="secondary" color="onSurfaceVariant">
          {description}
        </Text>
        {children}
      </View>
    </View>
  )
}

/** A card with a StatusHeading and an optional `action` (Button props). */
export function StatusCard({ action, style, ...headingProps }) {
  return (
    <Card style={style}>
      <StatusHeading aria-live="polite" {...headingProps} />
      {action && <Button {...action} />}
    </Card>
  )
}

const createStyles = ({ space }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space * 1.5 },
  badge: { padding: space * 1.5, borderRadius: space * 3 },
  texts: { flex: 1 }
})
