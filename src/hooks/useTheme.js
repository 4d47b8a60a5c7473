import { use } from 'react'
import { StyleSheet } from 'react-native'
import { ColorsContext } from '@/src/context/ColorsContext'

export function useColors() {
  return use(ColorsContext)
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
