import { ActivityIndicator, StyleSheet } from 'react-native'
import { MIN_TOUCH_SIZE, radius, spacing } from '@/src/config/theme'
import { useColors } from '@/src/hooks/useTheme'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

const VARIANTS = {
  primary: { background: 'primary', border: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'card', border: 'border', foreground: 'text' },
  danger: { background: 'dangerSoft', border: 'dangerSoft', foreground: 'danger' },
  link: { background: 'transparent', border: 'transparent', foreground: 'primary' },
}

/** `detail` is right-aligned text, such as an amount. `isFlexible` fills the rest of a `Row`. */
export function Button({
  label,
  detail,
  icon,
  variant = 'primary',
  isLoading,
  isDisabled,
  isFlexible,
  style,
  ...props
}) {
  const colors = useColors()
  const { background, border, foreground } = VARIANTS[variant]
  const surface = { backgroundColor: colors[background], borderColor: colors[border] }
  const isLink = variant === 'link'
  return (
    <Touchable
      isDisabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[styles.button, surface, isLink && styles.link, isFlexible && styles.flexible, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} color={foreground} />}
      <Text
        variant={isLink ? 'strong' : 'heading'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {detail && (
        <Text variant="heading" color={foreground} align="right" style={styles.detail}>
          {detail}
        </Text>
      )}
    </Touchable>
  )
}

export function IconButton({ icon, label, color = 'text', size = 24, ...props }) {
  return (
    <Touchable aria-label={label} style={styles.iconButton} {...props}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  link: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.xs },
  flexible: { flex: 1 },
  label: { flexShrink: 1 },
  detail: { flexGrow: 1, fontVariant: ['tabular-nums'] },
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
