import { StyleSheet, View } from 'react-native'

import { Measurement, MeasurementGrid } from '../Measurement'

/** A grid of `measurements`, each the props of a Measurement. Four take two columns, so that none stands alone. */
export function MeasurementList({ measurements }) {
  if (measurements.length === 0) return null
  const cellStyle = measurements.length === 4 ? styles.halfWidth : styles.thirdWidth
  return (
    <MeasurementGrid>
      {measurements.map(measurement => (
        <View key={measurement.label} style={cellStyle}>
          <Measurement {...measurement} />
        </View>
      ))}
    </MeasurementGrid>
  )
}

const styles = StyleSheet.create({
  halfWidth: { minWidth: '50%', maxWidth: '100%' },
  thirdWidth: { minWidth: '33%', maxWidth: '100%' }
})
