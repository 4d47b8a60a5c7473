import { View } from 'react-native'
import { MIN_TOUCH_SIZE, radius, spacing } from '@/src/config/theme'
import { createStylesHook } from '@/src/hooks/useTheme'
import { Text } from './Text'
import { Touchable } from './Touchable'

/** A single choice among up to four `options`, each `{ value, label }`. */
export function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles()
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchArea}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'text' : 'textMuted'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}

/** A `SegmentedControl` with the page margins, for a fixed position above a list. */
export function SegmentBar(props) {
  return (
    <View style={useStyles().bar}>
      <SegmentedControl {...props} />
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  bar: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  track: { flexDirection: 'row', borderRadius: radius.control, backgroundColor: colors.border },
  // Widths follow the labels, so that large text doesn't break inside a word.
  touchArea: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: 9,
  },
  selected: { backgroundColor: colors.card },
}))
