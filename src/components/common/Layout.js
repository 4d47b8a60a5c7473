import { StyleSheet, View } from 'react-native'
import { spacing } from '@/src/config/theme'

/** `gap` is a key of `spacing`. `isFlexible` takes the free space of the parent. */
export function Row({
  gap = 'md',
  align = 'center',
  justify,
  isWrapping,
  isFlexible,
  style,
  ...props
}) {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify }
  const flex = [isWrapping && styles.wrapping, isFlexible && styles.flexible]
  return <View style={[styles.row, layout, flex, style]} {...props} />
}

/** Like `Row`, but vertical and with no gap by default. */
export function Column({ gap, align, isFlexible, style, ...props }) {
  const layout = { gap: spacing[gap], alignItems: align }
  return <View style={[layout, isFlexible && styles.flexible, style]} {...props} />
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  flexible: { flex: 1, minWidth: 0 },
})
