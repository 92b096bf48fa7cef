import { formatStationId } from '@widepath/aprs'
import { encodeOutboxItem } from '@widepath/domain'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectFix } from '../../../store/location'
import { selectProfile } from '../../../store/profile'
import { selectRfPath } from '../../../store/tnc'
import { useStyles } from '../../../styles'
import { buildBeaconContent } from '../../../tools/beaconPosition'
import { Callsign, Card, Text } from '../../../ui'
import { StationSymbol } from '../../../ui/symbols'
import { parseFields } from '../identityForm'

const EXAMPLE_FIX = { lat: 48.5, lon: 11.25, accuracyM: 5, altitudeM: null, speedKmh: null, courseDeg: null }
const INTERNET_PATH = ['TCPIP*']

export function BeaconPreview() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const profile = useSelector(selectProfile)
  const rfPath = useSelector(selectRfPath)
  const fix = useSelector(selectFix)
  const fields = parseFields(useWatch(), ['callsign', 'ssid', 'symbolTable', 'symbolCode', 'comment'])
  if (!fields) {
    return (
      <Card>
        <Text variant="secondary" color="onSurfaceVariant">
          {t('identity.previewIncomplete')}
        </Text>
      </Card>
    )
  }

  const { callsign, ssid, symbolTable, symbolCode, comment } = fields
  const content = buildBeaconContent(fix ?? EXAMPLE_FIX, { ...profile, ...fields })
  const path = profile.transmitVia === 'rf' ? rfPath : INTERNET_PATH
  // Without a break after the header, the line would wrap at the hyphen of the callsign.
  const packetText = encodeOutboxItem({ kind: 'beacon', callsign, ssid, content }, path).replace(':', ':\n')
  return (
    <Card>
      <View style={styles.station}>
        <StationSymbol symbolTable={symbolTable} symbolCode={symbolCode} />
        <View style={styles.texts}>
          <Callsign stationId={formatStationId(fields)} />
          {comment !== '' && <Text variant="secondary">{comment}</Text>}
        </View>
      </View>
      <Text variant="packet">{packetText}</Text>
      <Text variant="caption" color="onSurfaceVariant">
        {fix ? t('identity.previewCurrent') : t('identity.previewExample')}
      </Text>
    </Card>
  )
}

const createStyles = ({ space }) => ({
  station: { flexDirection: 'row', alignItems: 'center', gap: space * 1.5 },
  texts: { flex: 1 }
})
