import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { copyText } from '../../../store/notices'
import { Icon, ListRow, Text } from '../../../ui'

export function CopyRow({ text, ...rowProps }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  return (
    <ListRow
      title={<Text variant="callsign">{text}</Text>}
      trailing={<Icon name="content-copy" size={18} />}
      accessibilityHint={t('station.position.copyHint')}
      onPress={() => dispatch(copyText(text))}
      {...rowProps}
    />
  )
}
