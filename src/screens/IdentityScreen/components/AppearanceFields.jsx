import { useNavigation, useRoute } from '@react-navigation/native'
import { COMMENT_SCHEMA, countCodePoints, getValidationError, MAX_COMMENT_LENGTH } from '@widepath/domain'
import { useEffect } from 'react'
import { useFormContext, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useStyles } from '../../../styles'
import { ListRow } from '../../../ui'
import { FormField } from '../../../ui/forms'
import { getSymbol, StationSymbol } from '../../../ui/symbols'

export function AppearanceFields() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const navigation = useNavigation()
  const pickedSymbol = useRoute().params?.pickedSymbol
  const { setValue } = useFormContext()
  const { symbolTable, symbolCode, comment } = useWatch()
  const commentErrorCode = getValidationError(COMMENT_SCHEMA, comment)

  useEffect(() => {
    if (!pickedSymbol) return
    setValue('symbolTable', pickedSymbol.symbolTable, { shouldDirty: true })
    setValue('symbolCode', pickedSymbol.symbolCode, { shouldDirty: true })
  }, [pickedSymbol, setValue])

  return (
    <>
      <ListRow
        leading={<StationSymbol symbolTable={symbolTable} symbolCode={symbolCode} />}
        title={t('identity.symbol')}
        description={t(getSymbol(symbolTable, symbolCode).nameKey)}
        onPress={() => navigation.navigate('SymbolPicker', { symbolTable, symbolCode })}
      />
      <FormField
        name="comment"
        label={t('identity.comment')}
        helperText={t('identity.commentHint', {
          length: countCodePoints(comment.trim()),
          maxLength: MAX_COMMENT_LENGTH
        })}
        errorText={commentErrorCode && t(`transmit.validation.${commentErrorCode}`)}
        style={styles.field}
      />
    </>
  )
}

const createStyles = ({ space, sizes }) => ({
  field: { marginHorizontal: sizes.margin, marginTop: space }
})
