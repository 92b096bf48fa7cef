import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { Footer } from './Footer'
import { openSubscriptionSettings } from '../../../store/premium'
import { useStyles } from '../../../styles'
import { Button } from '../../../ui'
import { SubscriptionStatusRow } from '../../../ui/premium'

export function Subscription() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const dispatch = useDispatch()
  return (
    <>
      <View style={styles.status}>
        <SubscriptionStatusRow />
      </View>
      <Footer>
        <Button
          variant="tonal"
          icon="open-in-new"
          label={t('premium.manage')}
          onPress={() => dispatch(openSubscriptionSettings())}
        />
      </Footer>
    </>
  )
}

const createStyles = ({ colors, space, sizes }) => ({
  status: { paddingVertical: space, borderWidth: 2, borderColor: colors.primary, borderRadius: sizes.cardRadius }
})
