import { radius, spacing } from '@/src/config/theme'
import { useBottomInset } from '@/src/hooks/useBottomInset'
import { createStylesHook } from '@/src/hooks/useTheme'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

/** The space that scrolling content leaves below itself for the button. */
export const FLOATING_BUTTON_CLEARANCE = 88

export function FloatingButton({ label, icon = 'add', isLabelHidden, onPress }) {
  const styles = useStyles()
  const bottom = useBottomInset() + spacing.lg
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, { bottom }]}>
      <Icon name={icon} size={24} color="onPrimary" />
      {!isLabelHidden && (
        <Text variant="heading" color="onPrimary" style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  )
}

const useStyles = createStylesHook((colors) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
  label: { paddingHorizontal: spacing.xs },
}))
