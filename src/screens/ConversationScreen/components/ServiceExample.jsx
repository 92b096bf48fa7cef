import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { Text } from '../../../ui'
import { EXAMPLE_BY_SERVICE_ID } from '../../../ui/messages'

/** Shows the message syntax of `peer`, if it is a service that has one. */
export function ServiceExample({ peer }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const example = EXAMPLE_BY_SERVICE_ID.get(peer)
  if (!example) return null
  return (
    <View accessible style={styles.example}>
      <Text variant="caption" color="onSurfaceVariant">
        {t('messages.conversation.example')}
      </Text>
      <Text variant="packet">{example}</Text>
    </View>
  )
}

const createStyles = ({ space }) => ({
  example: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space,
    marginBottom: space,
    paddingHorizontal: space * 2
  }
})
