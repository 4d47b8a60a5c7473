import { ScrollView, View } from 'react-native'
import { MIN_TOUCH_SIZE, radius, spacing } from '@/src/config/theme'
import { createStylesHook } from '@/src/hooks/useTheme'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

export function Chip({ label, icon, isSelected, style, ...props }) {
  const styles = useStyles()
  const color = isSelected ? 'onPrimary' : 'text'
  return (
    <Touchable aria-selected={isSelected} style={[styles.touchArea, style]} {...props}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="captionStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  )
}

/** A sideways-scrolling single choice among `options`, each `{ value, label }`. */
export function ChipBar({ options, value, onChange }) {
  const styles = useStyles()
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.bar}
      >
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ScrollView>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  bar: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}))
