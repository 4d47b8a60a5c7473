import { View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { MIN_TOUCH_SIZE, radius, spacing } from '@/src/config/theme'
import { useFeedback } from '@/src/context/FeedbackContext'
import { createStylesHook } from '@/src/hooks/useTheme'
import { Icon } from './Icon'
import { Row } from './Layout'
import { Text } from './Text'
import { Touchable } from './Touchable'

// Clears a tab bar or a one-button footer.
const BOTTOM_OFFSET = 88

/** Touches pass through it, except on its action, so it never blocks the next task. */
export function Toast({ message, action, isError }) {
  const styles = useStyles()
  const { dismissToast } = useFeedback()
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0))
  const bottom = Math.max(useSafeAreaInsets().bottom, keyboardHeight) + BOTTOM_OFFSET

  function runAction() {
    dismissToast()
    action.onPress()
  }

  return (
    <View role="status" style={[styles.toast, { bottom }]}>
      <Row gap="sm" isFlexible style={styles.message}>
        <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color="onInverse" />
        <Text variant="detail" color="onInverse" style={styles.text}>
          {message}
        </Text>
      </Row>
      {action && (
        <Touchable onPress={runAction} style={styles.action}>
          <Text variant="amount" color="onInverse">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    borderRadius: radius.control,
    backgroundColor: colors.inverse,
    pointerEvents: 'box-none',
  },
  message: { padding: 14, pointerEvents: 'none' },
  text: { flex: 1 },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.lg },
}))
