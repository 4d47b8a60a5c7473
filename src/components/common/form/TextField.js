import { useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { spacing } from '@/src/config/theme'
import { IconButton } from '../Button'
import { Text } from '../Text'
import { TextInput } from '../TextInput'
import { Field, InputFrame } from './Field'

/** Binds an input to the field `name` of the enclosing form. */
export function useFieldBinding(name) {
  const { field, fieldState } = useController({ name })
  return {
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
    inputRef: field.ref,
  }
}

/** A labelled text input for use outside a form. Other props go to the `TextInput`. */
export function LabeledInput({
  label,
  hint,
  error,
  isOptional,
  isFlexible,
  value,
  onChange,
  inputRef,
  prefix,
  suffix,
  trailing,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false)
  return (
    <Field {...{ label, hint, error, isOptional, isFlexible }}>
      <InputFrame isFocused={isFocused} isInvalid={Boolean(error)}>
        {prefix ? (
          <Text color="textMuted" style={styles.prefix}>
            {prefix}
          </Text>
        ) : null}
        <TextInput
          ref={inputRef}
          aria-label={label}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
        {suffix ? (
          <Text color="textMuted" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {trailing}
      </InputFrame>
    </Field>
  )
}

export function TextField({ name, ...props }) {
  return <LabeledInput {...useFieldBinding(name)} {...props} />
}

export function EmailField(props) {
  return (
    <TextField
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  )
}

/** `isNew` makes the phone suggest a password instead of filling in the saved one. */
export function PasswordField({ isNew, ...props }) {
  const { t } = useTranslation()
  const [isVisible, setIsVisible] = useState(false)
  const toggle = (
    <IconButton
      icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
      label={t(isVisible ? 'hidePassword' : 'showPassword')}
      size={20}
      color="textMuted"
      onPress={() => setIsVisible(!isVisible)}
    />
  )
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={toggle}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  prefix: { marginLeft: spacing.sm, marginRight: -spacing.xs },
  suffix: { marginRight: spacing.md },
})
