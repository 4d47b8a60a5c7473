import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { radius, spacing } from '@/src/config/theme'
import { createStylesHook } from '@/src/hooks/useTheme'
import { Column, Row } from '../Layout'
import { Text } from '../Text'

/** The label above an input, and its `error` or else its `hint` below. */
export function Field({ label, hint, error, isOptional, isFlexible, children }) {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <Column isFlexible={isFlexible} style={styles.field}>
      {/* The input carries the label for screen readers. */}
      <Row gap="sm" justify="space-between" aria-hidden>
        <Text variant="captionStrong" color="textMuted" style={styles.label}>
          {label}
        </Text>
        {isOptional && (
          <Text variant="caption" color="textMuted">
            {t('optional')}
          </Text>
        )}
      </Row>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </Column>
  )
}

export function FieldError({ message }) {
  if (!message) return null
  return (
    <Text role="alert" aria-live="polite" variant="captionStrong" color="danger">
      {message}
    </Text>
  )
}

export function InputFrame({ isFocused, isInvalid, children }) {
  const styles = useStyles()
  return (
    <View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {children}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: 6 },
  label: { flexShrink: 1 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    paddingLeft: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}))
