import { BottomTabBarHeightContext } from 'expo-router/js-tabs'
import { use } from 'react'
import { radius, spacing } from '@/src/config/theme'
import { useIsToastVisible } from '@/src/context/FeedbackContext'
import { useBottomInset } from '@/src/hooks/useBottomInset'
import { createStylesHook } from '@/src/hooks/useTheme'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

/** The space that scrolling content leaves below itself for the button. */
export const FLOATING_BUTTON_CLEARANCE = 88
// Above a tab bar, a toast appears where the button is.
const TOAST_CLEARANCE = 72

export function FloatingButton({ label, icon = 'add', isLabelHidden, onPress }) {
  const styles = useStyles()
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined
  const toastClearance = useIsToastVisible() && isAboveTabBar ? TOAST_CLEARANCE : 0
  const bottom = useBottomInset() + spacing.lg + toastClearance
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
