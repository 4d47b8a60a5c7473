import { View } from 'react-native'
import { Text } from '@/src/components/common'
import { spacing } from '@/src/config/theme'
import { createStylesHook } from '@/src/hooks/useTheme'

const POINT_CLEARANCE = 10

/** Positioned at the top of the chart, on the wider side of `x`, so a finger does not cover it. */
export function ChartTooltip({ x, chartWidth, title, value, detail }) {
  const styles = useStyles()
  const position =
    x > chartWidth / 2 ? { right: chartWidth - x + POINT_CLEARANCE } : { left: x + POINT_CLEARANCE }
  const textProps = { color: 'onInverse', allowFontScaling: false }
  return (
    <View style={[styles.tooltip, position]}>
      <Text variant="caption" {...textProps}>
        {title}
      </Text>
      <Text variant="captionStrong" {...textProps}>
        {value}
      </Text>
      {detail ? (
        <Text variant="caption" {...textProps}>
          {detail}
        </Text>
      ) : null}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  tooltip: {
    position: 'absolute',
    top: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: spacing.sm,
    backgroundColor: colors.inverse,
  },
}))
