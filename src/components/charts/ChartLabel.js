import { StyleSheet } from 'react-native'
import { Text } from '@/src/components/common'
import { AXIS_FONT_SIZE, AXIS_LINE_HEIGHT } from './chartLayout'

/** Text at a fixed position in a chart. It doesn't scale, since the layout assumes its size. */
export function ChartLabel({ left, top, width, isStrong, ...textProps }) {
  return (
    <Text
      variant={isStrong ? 'badge' : 'caption'}
      color={isStrong ? 'text' : 'textMuted'}
      align="center"
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.label, { left, top, width }]}
      {...textProps}
    />
  )
}

const styles = StyleSheet.create({
  label: { position: 'absolute', fontSize: AXIS_FONT_SIZE, lineHeight: AXIS_LINE_HEIGHT },
})
