import { useWindowDimensions } from 'react-native'

const MIN_HEIGHT_PT = 176
const WINDOW_FRACTION = 0.3
const ENLARGED_WINDOW_FRACTION = 0.55

export function useMapHeight(isEnlarged = false) {
  const { height } = useWindowDimensions()
  return Math.max(height * (isEnlarged ? ENLARGED_WINDOW_FRACTION : WINDOW_FRACTION), MIN_HEIGHT_PT)
}
