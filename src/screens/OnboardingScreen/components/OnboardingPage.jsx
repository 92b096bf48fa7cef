import { ScrollView } from 'react-native'

import { useStyles } from '../../../styles'
import { Illustration, Text } from '../../../ui'

export function OnboardingPage({ icon, title, description, children }) {
  const styles = useStyles(createStyles)
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <Illustration icon={icon} />
      <Text role="heading" variant="headline" style={styles.title}>
        {title}
      </Text>
      {Boolean(description) && (
        <Text color="onSurfaceVariant" style={styles.description}>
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
  description: { marginHorizontal: sizes.margin, marginBottom: space * 3, textAlign: 'center' }
})
