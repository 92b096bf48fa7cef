import { useWindowDimensions } from 'react-native'

const MIN_REGULAR_WIDTH_PT = 360
const MIN_WIDE_WIDTH_PT = 560
const MIN_REGULAR_HEIGHT_PT = 480
const MAX_REGULAR_FONT_SCALE = 1.25

/** The smallest phones are narrow, a tablet is wide, and a phone in landscape is both wide and short. */
export function useSizeClass() {
  const { width, height, fontScale } = useWindowDimensions()
  return {
    isNarrow: width < MIN_REGULAR_WIDTH_PT,
    isWide: width >= MIN_WIDE_WIDTH_PT,
    isShort: height < MIN_REGULAR_HEIGHT_PT && width > height,
    hasLargeText: fontScale > MAX_REGULAR_FONT_SCALE
  }
}
