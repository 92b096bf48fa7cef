import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { BlePicker } from './BlePicker'
import { TcpForm } from './TcpForm'
import { useStyles } from '../../../styles'
import { Section, SegmentedControl, Text } from '../../../ui'

const TNC_KINDS = ['ble', 'tcp']

/** Chooses a TNC. `savedConfig` is the TNC that the choice replaces, if any. */
export function TncPicker({ savedConfig }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const [kind, setKind] = useState(savedConfig?.kind ?? 'ble')
  return (
    <>
      {!savedConfig && (
        <Section title={t('radio.picker.title')} isPadded>
          <Text variant="secondary" color="onSurfaceVariant" style={styles.introduction}>
            {t('radio.picker.introduction')}
          </Text>
        </Section>
      )}
      <SegmentedControl
        label={t('radio.picker.kind')}
        options={TNC_KINDS.map(value => ({ value, label: t(`radio.picker.kinds.${value}`) }))}
        value={kind}
        onChange={setKind}
        style={styles.control}
      />
      {kind === 'ble' && <BlePicker />}
      {/* The form stays mounted, so that it keeps its text. */}
      <View style={kind !== 'tcp' && styles.hidden}>
        <TcpForm initialHost={savedConfig?.host} initialPort={savedConfig?.port} />
      </View>
    </>
  )
}

const createStyles = ({ space, sizes }) => ({
  introduction: { marginBottom: space },
  control: { marginHorizontal: sizes.margin, marginVertical: space },
  hidden: { display: 'none' }
})
