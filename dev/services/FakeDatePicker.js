import { format, isValid, parse } from 'date-fns'
import { useState } from 'react'
import { Button, LabeledInput, Sheet } from '@/src/components/common'

const PATTERNS_BY_MODE = { date: 'yyyy-MM-dd', time: 'HH:mm' }

/** Takes a typed value, in a field labelled "Typed date" or "Typed time". */
export function FakeDatePicker({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onClose,
}) {
  const pattern = PATTERNS_BY_MODE[mode]
  const [text, setText] = useState(format(value, pattern))
  const date = parse(text, pattern, value)
  const isAllowed = isValid(date) && !(date < minimumDate) && !(date > maximumDate)
  return (
    <Sheet title={title} onClose={onClose}>
      <LabeledInput
        label={`Typed ${mode}`}
        hint={pattern}
        value={text}
        onChange={setText}
        autoFocus
      />
      <Button label="Done" isDisabled={!isAllowed} onPress={() => onSelect(date)} />
    </Sheet>
  )
}
