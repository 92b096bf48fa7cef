import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectTransmitAvailability } from '../../../store/outbox'
import { selectOwnStationId, selectProfile } from '../../../store/profile'
import { useStyles } from '../../../styles'
import { spellCallsign } from '../../../tools/spellCallsign'
import { Callsign, Icon, Text, Touchable } from '../../../ui'
import { StationSymbol } from '../../../ui/symbols'

const isPathUsable = path => path.isSelected && path.isAllowed && path.isReachable

function describeReadiness({ reason, onlyPath, internet, rf }) {
  if (reason) return { icon: 'alert-circle', color: 'error', textKey: `beacon.captions.${reason}` }
  if (!isPathUsable(internet) && !isPathUsable(rf)) {
    return { icon: 'cloud-off-outline', color: 'onSurfaceVariant', textKey: 'beacon.captions.offline' }
  }
  if (onlyPath) return { icon: 'alert-circle', color: 'tertiary', textKey: `profile.onlyPath.${onlyPath}` }
  return { icon: 'check-circle', color: 'success', textKey: 'profile.readyToTransmit' }
}

export function IdentityCard() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const navigation = useNavigation()
  const stationId = useSelector(selectOwnStationId)
  const { symbolTable, symbolCode } = useSelector(selectProfile)
  const { icon, color, textKey } = describeReadiness(useSelector(selectTransmitAvailability))
  return (
    <Touchable
      aria-label={t('profile.editStation', { callsign: spellCallsign(stationId), status: t(textKey) })}
      style={styles.card}
      onPress={() => navigation.navigate('Identity')}
    >
      <StationSymbol symbolTable={symbolTable} symbolCode={symbolCode} size={48} />
      <View style={styles.texts}>
        <Callsign stationId={stationId} variant="callsignLarge" numberOfLines={2} maxFontSizeMultiplier={1.3} />
        <View style={styles.readiness}>
          <Icon name={icon} size={16} color={color} />
          <Text variant="secondary" color={color} style={styles.texts}>
            {t(textKey)}
          </Text>
        </View>
      </View>
      <Icon name="pencil-outline" />
    </Touchable>
  )
}

const createStyles = ({ colors, space, sizes }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space * 1.5,
    padding: space * 2,
    borderRadius: sizes.cardRadius,
    backgroundColor: colors.surfaceVariant
  },
  texts: { flex: 1 },
  readiness: { flexDirection: 'row', alignItems: 'center', gap: space / 2 }
})
