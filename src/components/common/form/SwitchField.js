import { StyleSheet, Switch } from 'react-native'
import { MIN_TOUCH_SIZE } from '@/src/config/theme'
import { useColors } from '@/src/hooks/useTheme'
import { Column, Row } from '../Layout'
import { Text } from '../Text'
import { FieldError } from './Field'
import { useFieldBinding } from './TextField'

export function SwitchInput({ label, hint, error, value, onChange, isDisabled }) {
  const colors = useColors()
  return (
    <Row style={styles.row}>
      <Column isFlexible>
        <Text aria-hidden>{label}</Text>
        {hint ? (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        ) : null}
        <FieldError message={error} />
      </Column>
      <Switch
        // Unlike `View`, `Switch` does not translate `aria-label` for the platform.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        trackColor={{ false: colors.borderStrong, true: colors.primary }}
        thumbColor={colors.onHeader}
      />
    </Row>
  )
}

export function SwitchField({ name, ...props }) {
  return <SwitchInput {...useFieldBinding(name)} {...props} />
}

const styles = StyleSheet.create({ row: { minHeight: MIN_TOUCH_SIZE } })
