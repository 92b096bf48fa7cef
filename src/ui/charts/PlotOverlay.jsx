import { Circle, G, Line, Path } from 'react-native-svg'

import { useTheme } from '../../styles'

/** Draws the grid, the line and a marker. AreaChart adds the scales `x` and `y` and the path `line` to the props. */
export function PlotOverlay({ gridValues, markedX, markedValue, x: scaleX, y: scaleValue, line }) {
  const { colors } = useTheme()
  return (
    <G>
      {gridValues.map(scaleValue).map((top, index) => (
        <Line key={index} x1="0%" x2="100%" y1={top} y2={top} stroke={colors.outlineVariant} />
      ))}
      <Path d={line} fill="none" stroke={colors.primary} strokeWidth={2} strokeLinejoin="round" strokeLinecap="round" />
      <Circle cx={scaleX(markedX)} cy={scaleValue(markedValue)} r={4} fill={colors.primary} />
    </G>
  )
}
