import { useController } from 'react-hook-form'
import { fillRemainder } from './tenders'

/** With a `total`, the automatic tender shows what the others leave of it. */
export function useTenders(total) {
  const { field, fieldState } = useController({ name: 'tenders' })
  const { value, onChange } = field
  const { error } = fieldState
  return {
    tenders: total ? fillRemainder(value, total) : value,
    setTenders: onChange,
    changeTender: (index, changes) =>
      onChange(
        value.map((tender, other) => (other === index ? { ...tender, ...changes } : tender)),
      ),
    // An error of the whole list appears under its last amount.
    getError: (index) =>
      error?.[index]?.amount?.message ?? (index === value.length - 1 ? error?.message : undefined),
  }
}
