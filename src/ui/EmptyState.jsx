import { ScrollView, View } from 'react-native'

import { useStyles } from '../styles'
import { Button } from './Button'
import { useSizeClass } from './hooks/useSizeClass'
import { Illustration } from './Illustration'
import { Sentence } from './Sentence'

const INLINE_ILLUSTRATION_SIZE = 128

/**
 * An empty, error, offline or permission state: picture, title, description and an optional `action` (Button props).
 * It fills its parent and scrolls; set `isInline` inside content that already scrolls.
 */
export function EmptyState({ icon, title, description, action, isInline = false }) {
  const styles = useStyles(createStyles)
  const { isNarrow, isShort } = useSizeClass()
  const content = (
    <View style={[styles.content, isInline && styles.inlineContent, isShort && styles.horizontalContent]}>
      <Illustration icon={icon} maxSize={isInline ? INLINE_ILLUSTRATION_SIZE : undefined} />
      <View style={styles.message}>
        <Sentence role="heading" variant="title" style={styles.text}>
          {title}
        </Sentence>
        <Sentence variant={isNarrow ? 'secondary' : 'body'} color="onSurfaceVariant" style={styles.text}>
          {description}
        </Sentence>
        {action && <Button style={styles.button} {...action} />}
      </View>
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
  content: { alignItems: 'center', gap: space * 1.5, paddingHorizontal: space * 3, paddingVertical: space },
  inlineContent: { paddingVertical: space * 3 },
  horizontalContent: { flexDirection: 'row', justifyContent: 'center', gap: space * 4 },
  message: { flexShrink: 1, gap: space, width: '100%', maxWidth: space * 50 },
  text: { textAlign: 'center' },
  button: { alignSelf: 'center', maxWidth: '100%', marginTop: space * 1.5, paddingHorizontal: space * 3 }
})
