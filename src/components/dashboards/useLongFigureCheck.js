import { useWindowDimensions } from 'react-native'
import { useFormat } from '@/src/context/SessionContext'

const MAX_SHORT_CHARACTER_COUNT = 13

/** Returns `isLongFigure(kpi)`, which is true for a value that needs the full width of a card. */
export function useLongFigureCheck() {
  const { fontScale } = useWindowDimensions()
  const { formatValue } = useFormat()
  return ({ value, type }) =>
    formatValue(value, type).length * fontScale > MAX_SHORT_CHARACTER_COUNT
}
