import { Big } from 'big.js'
import { useCallback } from 'react'
import { useController, useFormContext } from 'react-hook-form'
import { useFormat } from '@/src/context/SessionContext'
import { sumDecimals } from '@/src/utils/money'
import { describeShortage, findShortage } from '../shortages'

/** The form's `lines`. `resolveLine` adds the `productId` to a line that has none. */
export function useLines(shortages, resolveLine = (line) => line) {
  const formatters = useFormat()
  const { getValues } = useFormContext()
  const { field, fieldState } = useController({ name: 'lines' })
  const { value: lines, onChange } = field
  const getCurrentLines = useCallback(() => getValues('lines'), [getValues])

  /** An `index` past the last line appends, and a quantity of zero or less removes. */
  const changeLine = useCallback(
    (index, changes) => {
      const changedLines = [...getCurrentLines()]
      changedLines[index] = { ...changedLines[index], ...changes }
      onChange(changedLines.filter(({ quantity }) => Big(quantity).gt(0)))
    },
    [getCurrentLines, onChange],
  )

  // The stock check sums a product's outbound lines.
  function findStockError(line) {
    const shortage = findShortage(shortages, resolveLine(line))
    if (!shortage) return undefined
    const quantities = lines
      .filter((other) => findShortage(shortages, resolveLine(other)) === shortage)
      .map((other) => other.quantity)
    const excessQuantity = sumDecimals(quantities).minus(shortage.availableQuantity)
    if (excessQuantity.lte(0)) return undefined
    const maxQuantity = Big(line.quantity).minus(excessQuantity)
    return { message: describeShortage(shortage, formatters), maxQuantity }
  }

  /** Returns `{ message, maxQuantity? }` for a line that the server refused. */
  function findLineError(index) {
    const [fieldError] = Object.values(fieldState.error?.[index] ?? {})
    return fieldError ?? findStockError(lines[index])
  }

  return {
    lines,
    listError: fieldState.error?.message,
    getCurrentLines,
    changeLine,
    findLineError,
  }
}
