import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { openUrl } from '../../../store/notices'
import { restorePurchases, selectBillingOperation } from '../../../store/premium'
import { useStyles } from '../../../styles'
import { Button, useServices } from '../../../ui'

/** Shows `children` at the bottom of the screen, above the links that both stores require. */
export function Footer({ canRestore = false, children }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { links } = useServices()
  const operation = useSelector(selectBillingOperation)
  const linkProps = { variant: 'text', style: styles.link }

  return (
    <View style={styles.footer}>
      <View style={styles.actions}>{children}</View>
      <View style={styles.links}>
        {canRestore && (
          <Button
            label={t('premium.restore')}
            isBusy={operation === 'restore'}
            isDisabled={operation === 'purchase'}
            onPress={() => dispatch(restorePurchases())}
            {...linkProps}
          />
        )}
        <Button
          role="link"
          label={t('premium.terms')}
          onPress={() => dispatch(openUrl(links.termsUrl))}
          {...linkProps}
        />
        <Button
          role="link"
          label={t('premium.privacy')}
          onPress={() => dispatch(openUrl(links.privacyUrl))}
          {...linkProps}
        />
      </View>
    </View>
  )
}

const createStyles = ({ space }) => ({
  footer: { marginTop: 'auto', marginBottom: -space * 2 },
  actions: { gap: space * 1.5 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { paddingHorizontal: space * 1.25 }
})
