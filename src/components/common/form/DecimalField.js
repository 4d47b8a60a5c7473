import { useFormat } from '@/src/context/SessionContext'
import { LabeledInput, useFieldBinding } from './TextField'

/**
 * Its value always has a point. A keypad may offer only a comma or only a point, so either is
 * accepted and shown at once as the phone's decimal separator.
 */
export function DecimalInput({ value, onChange, ...props }) {
  const { decimalSeparator } = useFormat()
  return (
    <LabeledInput
      inputMode="decimal"
      selectTextOnFocus
      maxLength={20}
      value={value?.replaceAll('.', decimalSeparator)}
      onChange={(text) => onChange(text.replaceAll(',', '.'))}
      {...props}
    />
  )
}

export function DecimalField({ name, ...props }) {
  return <DecimalInput {...useFieldBinding(name)} {...props} />
}

export function MoneyField(props) {
  const { currencySymbol, formatAmount } = useFormat()
  return <DecimalField prefix={currencySymbol} placeholder={formatAmount(0)} {...props} />
}
