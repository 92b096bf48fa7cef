import { curveMonotoneX } from 'd3-shape'
import { useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { AreaChart } from 'react-native-svg-charts'

import { PlotOverlay } from './PlotOverlay'
import { useTheme } from '../../styles'

// Centres the outer grid lines on the axis labels, and keeps the marker inside.
const CONTENT_INSET = { top: 8, bottom: 8, left: 4, right: 4 }
const AREA_OPACITY = 0.12

const getValue = ({ item }) => item.value

function findNearestPoint(points, getOffset) {
  return points.reduce((nearest, point) => (getOffset(point) < getOffset(nearest) ? point : nearest))
}

/** The area of a Chart. `onTouchedPointChange` receives the point nearest to a touch, and null when it ends. */
export function Plot({ points, getX, domain, height, markedPoint, onTouchedPointChange }) {
  const { colors } = useTheme()
  const widthRef = useRef(1)
  const { minX, maxX, minValue, maxValue } = domain

  function handleTouch({ nativeEvent }) {
    const touchedX = minX + ((maxX - minX) * nativeEvent.locationX) / widthRef.current
    onTouchedPointChange(findNearestPoint(points, point => Math.abs(getX(point) - touchedX)))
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
        xAccessor={({ item }) => getX(item)}
        yAccessor={getValue}
        xMin={minX}
        xMax={maxX}
        yMin={minValue}
        yMax={maxValue}
        start={minValue}
        curve={curveMonotoneX}
        contentInset={CONTENT_INSET}
        svg={{ fill: colors.primary, fillOpacity: AREA_OPACITY }}
      >
        <PlotOverlay
          gridValues={[minValue, (minValue + maxValue) / 2, maxValue]}
          markedX={getX(markedPoint)}
          markedValue={markedPoint.value}
        />
      </AreaChart>
    </View>
  )
}

const styles = StyleSheet.create({
  // `locationX` is relative to the touched view, which must not be a part of the SVG.
  chart: { flex: 1, pointerEvents: 'none' }
})
