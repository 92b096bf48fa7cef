import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { copyText } from '../../../store/notices'
import { selectAgeReferenceAt } from '../../../store/stations'
import { useStyles } from '../../../styles'
import { Icon, Text, Touchable, useFormatters } from '../../../ui'
import { joinDetails, RfTag } from '../../../ui/stations'

export const PacketRow = memo(function PacketRow({ packet: { raw, type, source, receivedAt } }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { formatDay, formatTimeWithSeconds } = useFormatters()
  const now = useSelector(selectAgeReferenceAt)
  const details = joinDetails([
    t('station.packets.time', { day: formatDay(receivedAt, now), time: formatTimeWithSeconds(receivedAt) }),
    t(`station.packets.types.${type}`),
    source === 'internet' && t('station.sources.internet')
  ])
  return (
    <Touchable accessibilityHint={t('station.packets.copy')} style={styles.row} onPress={() => dispatch(copyText(raw))}>
      <View style={styles.captionLine}>
        <View style={styles.details}>
          <Text variant="caption" color="onSurfaceVariant">
            {details}
          </Text>
          {source === 'rf' && <RfTag />}
        </View>
        <Icon name="content-copy" size={18} />
      </View>
      <Text variant="packet">{raw}</Text>
    </Touchable>
  )
})

const createStyles = ({ colors, space, sizes }) => ({
  row: {
    justifyContent: 'center',
    gap: space / 4,
    minHeight: sizes.rowHeight,
    paddingHorizontal: sizes.margin,
    paddingVertical: space,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant
  },
  captionLine: { flexDirection: 'row', alignItems: 'center', gap: space },
  details: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space * 0.75 }
})
