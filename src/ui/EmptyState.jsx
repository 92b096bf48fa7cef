import { ScrollView, View } from 'react-native'

import { useStyles } from '../styles'
import { Button } from './Button'
import { Illustration } from './Illustration'
import { Text } from './Text'

const INLINE_ILLUSTRATION_SIZE = 128

/**
 * An empty, error, offline or permission state: picture, title, description and an optional `action` (Button props).
 * It fills its parent and scrolls; set `isInline` inside content that already scrolls.
 */
export function EmptyState({ icon, title, description, action, isInline = false }) {
  const styles = useStyles(createStyles)
  const content = (
    <View style={styles.content}>
      <Illustration icon={icon} maxSize={isInline ? INLINE_ILLUSTRATION_SIZE : undefined} />
      <Text role="heading" variant="title" style={styles.text}>
        {title}
      </Text>
      <Text color="onSurfaceVariant" style={styles.text}>
        {description}
      </Text>
      {action && <Button style={styles.button} {...action} />}
    </View>
  )
  if (isInline) return content
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
      {content}
    </ScrollView>
  )
}

const createStyles = ({ space }) => ({
  scrollContent: { flexGrow: 1, justifyContent: 'center' },
  content: { alignItems: 'center', gap: space * 1.5, padding: space * 3 },
  text: { width: '100%', maxWidth: space * 50, textAlign: 'center' },
  button: { marginTop: space, paddingHorizontal: space * 3 }
})
