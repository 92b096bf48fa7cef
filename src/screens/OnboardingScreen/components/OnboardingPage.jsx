import { ScrollView } from 'react-native'

import { useStyles } from '../../../styles'
import { Illustration, Text, useSizeClass } from '../../../ui'

export function OnboardingPage({ icon, title, description, children }) {
  const styles = useStyles(createStyles)
  const { isNarrow, isShort } = useSizeClass()
  return (
    <ScrollView contentContainerStyle={styles.page}>
      {icon && !isShort && <Illustration icon={icon} />}
      <Text
        role="heading"
        variant={isNarrow ? 'title' : 'headline'}
        style={[styles.title, isShort && styles.shortTitle]}
      >
        {title}
      </Text>
      {Boolean(description) && (
        <Text variant={isNarrow ? 'secondary' : 'body'} color="onSurfaceVariant" style={styles.description}>
          {description}
        </Text>
      )}
      {children}
    </ScrollView>
  )
}

const createStyles = ({ space, sizes }) => ({
  page: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space },
  title: { margin: sizes.margin, textAlign: 'center' },
  shortTitle: { marginTop: 0, marginBottom: space / 2 },
  description: { marginHorizontal: sizes.margin, marginBottom: space * 3, textAlign: 'center' }
})
