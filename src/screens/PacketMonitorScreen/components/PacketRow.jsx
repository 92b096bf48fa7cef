import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { copyText } from '../../../store/notices'
import { useStyles } from '../../../styles'
import { Callsign, Icon, Text, Touchable, useFormatters } from '../../../ui'
import { escapeUnprintableCharacters } from '../packetText'

const APPEARANCE_BY_DIRECTION = {
  in: { icon: 'arrow-down', color: 'primary' },
  out: { icon: 'arrow-up', color: 'tertiary' }
}
const LINE_PARTS_PATTERN = /^([^>]*)>([^:]*):(.*)$/

export const PacketRow = memo(function PacketRow({ entry: { direction, line, loggedAt } }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { formatTimeWithSeconds } = useFormatters()
  const dispatch = useDispatch()
  const { icon, color } = APPEARANCE_BY_DIRECTION[direction]
  const printableLine = escapeUnprintableCharacters(line)
  const [, source, route, payload] = LINE_PARTS_PATTERN.exec(printableLine)
  return (
    <Touchable
      accessibilityHint={t('monitor.copyHint')}
      style={styles.row}
      onPress={() => dispatch(copyText(printableLine))}
    >
      <View style={styles.heading}>
        <Callsign stationId={source} color={color} style={styles.source} />
        <View style={styles.direction}>
          <Icon name={icon} size={14} color={color} />
          <Text variant="label" color={color}>
            {t(`monitor.directions.${direction}`)}
          </Text>
        </View>
        <Text variant="packet" color="onSurfaceVariant">
          {formatTimeWithSeconds(loggedAt)}
        </Text>
      </View>
      <Text variant="packet" color="onSurfaceVariant">
        {route}
      </Text>
      <Text variant="packet">{payload}</Text>
    </Touchable>
  )
})

const createStyles = ({ colors, space, sizes }) => ({
  row: {
    gap: space / 4,
    paddingHorizontal: sizes.margin,
    paddingVertical: space * 1.25,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.outlineVariant
  },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space * 1.5 },
  source: { flexGrow: 1 },
  direction: { flexDirection: 'row', alignItems: 'center', gap: space / 4 }
})
