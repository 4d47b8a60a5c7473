import { useDisclosure } from '@/src/hooks/useDisclosure'
import { HeaderPill } from './Header'
import { PickerSheet } from './PickerSheet'

/** A header pill that picks one of `options`. With one option it is not pressable. */
export function PickerPill({ icon, title, options, value, onSelect }) {
  const picker = useDisclosure()
  const selectedOption = options.find((option) => option.value === value) ?? options[0]
  if (!selectedOption) return null
  return (
    <>
      <HeaderPill
        icon={icon}
        label={selectedOption.label}
        onPress={options.length > 1 ? picker.open : undefined}
      />
      {picker.isOpen && (
        <PickerSheet
          title={title}
          options={options}
          value={value}
          onSelect={onSelect}
          onClose={picker.close}
        />
      )}
    </>
  )
}
