import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet } from 'react-native'
import { MIN_TOUCH_SIZE, spacing } from '@/src/config/theme'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { Icon } from '../Icon'
import { PickerSheet } from '../PickerSheet'
import { SegmentedControl } from '../SegmentedControl'
import { Text } from '../Text'
import { Touchable } from '../Touchable'
import { Field, InputFrame } from './Field'
import { useFieldBinding } from './TextField'

/** A field that shows `text` and opens a picker of the caller's choice. */
export function PickerButton({
  text,
  placeholder,
  icon = 'chevron-down',
  trailing,
  onPress,
  ...fieldProps
}) {
  const { t } = useTranslation()
  const shownText = text ?? placeholder ?? t('choose')

  function openPicker() {
    Keyboard.dismiss()
    onPress()
  }

  return (
    <Field {...fieldProps}>
      <InputFrame isInvalid={Boolean(fieldProps.error)}>
        <Touchable
          aria-label={`${fieldProps.label}: ${shownText}`}
          onPress={openPicker}
          style={styles.button}
        >
          <Text color={text ? 'text' : 'textMuted'} numberOfLines={1} style={styles.text}>
            {shownText}
          </Text>
          {!trailing && <Icon name={icon} size={18} color="textMuted" />}
        </Touchable>
        {trailing}
      </InputFrame>
    </Field>
  )
}

/** A single choice among `options`, each `{ value, label }`, for use outside a form. */
export function SelectInput({ options, value, onChange, ...props }) {
  const picker = useDisclosure()
  const selectedOption = options.find((option) => option.value === value)
  return (
    <>
      <PickerButton text={selectedOption?.label} onPress={picker.open} {...props} />
      {picker.isOpen && (
        <PickerSheet
          title={props.label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={picker.close}
        />
      )}
    </>
  )
}

export function SelectField({ name, ...props }) {
  return <SelectInput {...useFieldBinding(name)} {...props} />
}

export function SegmentedField({ name, options, ...fieldProps }) {
  const { value, onChange, error } = useFieldBinding(name)
  return (
    <Field error={error} {...fieldProps}>
      <SegmentedControl options={options} value={value} onChange={onChange} />
    </Field>
  )
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
  },
  text: { flex: 1 },
})
