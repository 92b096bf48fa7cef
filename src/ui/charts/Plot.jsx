import { curveMonotoneX } from 'd3-shape'
import { useRef } from 'react'
import { View } from 'react-native'
import { AreaChart } from 'react-native-svg-charts'

import { PlotOverlay } from './PlotOverlay'
import { useStyles, useTheme } from '../../styles'
import { findNearestPoint } from '../../tools/timeSeries'

// Centres the outer grid lines on the axis labels, and keeps the marker inside.
const CONTENT_INSET = { top: 8, bottom: 8, left: 4, right: 4 }
const AREA_OPACITY = 0.12

const getTime = ({ item }) => item.receivedAt
const getValue = ({ item }) => item.value

/** The area of a TimeChart. `onTouchedPointChange` receives the point nearest to a touch, and null when it ends. */
export function Plot({ points, domain, height, markedPoint, onTouchedPointChange }) {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const widthRef = useRef(1)
  const { startAt, endAt, minValue, maxValue } = domain

  function handleTouch({ nativeEvent }) {
    const touchedAt = startAt + ((endAt - startAt) * nativeEvent.locationX) / widthRef.current
    onTouchedPointChange(findNearestPoint(points, touchedAt))
  }

  function handleLayout({ nativeEvent }) {
    widthRef.current = nativeEvent.layout.width
  }

  return (
    <View
      style={{ height }}
      onLayout={handleLayout}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
      onResponderRelease={() => onTouchedPointChange(null)}
      onResponderTerminate={() => onTouchedPointChange(null)}
    >
      <AreaChart
        style={styles.chart}
        data={points}
        xAccessor={getTime}
        yAccessor={getValue}
        xMin={startAt}
        xMax={endAt}
        yMin={minValue}
        yMax={maxValue}
        start={minValue}
        curve={curveMonotoneX}
        contentInset={CONTENT_INSET}
        svg={{ fill: colors.primary, fillOpacity: AREA_OPACITY }}
      >
        <PlotOverlay gridValues={[minValue, (minValue + maxValue) / 2, maxValue]} markedPoint={markedPoint} />
      </AreaChart>
    </View>
  )
}

const createStyles = () => ({
  // `locationX` is relative to the touched view, which must not be a part of the SVG.
  chart: { flex: 1, pointerEvents: 'none' }
})
