import { weakMapMemoize } from '@reduxjs/toolkit'
import { StyleSheet } from 'react-native'
import { useTheme } from 'react-native-paper'

const getStyleSheet = weakMapMemoize((createStyles, theme) => StyleSheet.create(createStyles(theme)))

/** Returns the style sheet of a module-level factory `theme => styles`. It is built once for each theme. */
export function useStyles(createStyles) {
  return getStyleSheet(createStyles, useTheme())
}
