import { StyleSheet, useColorScheme } from 'react-native'
import { darkColors, lightColors } from '@/src/config/theme'

export function useColors() {
  return useColorScheme() === 'dark' ? darkColors : lightColors
}

/** Returns a hook that gives the styles of `buildStyles(colors)`, built once per theme. */
export function createStylesHook(buildStyles) {
  const stylesByColors = new Map()
  function getStyles(colors) {
    if (!stylesByColors.has(colors))
      stylesByColors.set(colors, StyleSheet.create(buildStyles(colors)))
    return stylesByColors.get(colors)
  }
  return function useStyles() {
    return getStyles(useColors())
  }
}
