export { useTheme } from 'react-native-paper'

export * from './themes'
export * from './typography'
export * from './useStyles'
