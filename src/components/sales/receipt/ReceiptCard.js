import { Line, Svg } from 'react-native-svg'
import { Card, Column, DetailRow } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { useColors } from '@/src/hooks/useTheme'
import { listLineRows, listPaymentRows, listTotalRows } from './receiptRows'

export function ReceiptSection({ rows, labelColor }) {
  return (
    <Column gap="xs">
      {rows.map((row, index) => (
        <DetailRow key={index} labelColor={labelColor} {...row} />
      ))}
    </Column>
  )
}

export function ReceiptCard({ document }) {
  const formatters = useFormat()
  const { borderStrong } = useColors()
  const summaryRows = [
    ...listTotalRows(document, formatters),
    ...listPaymentRows(document, formatters),
  ]
  return (
    <Card gap="sm">
      <ReceiptSection rows={listLineRows(document, formatters)} labelColor="text" />
      {/* iOS draws a dashed border only when all four sides have one. */}
      <Svg width="100%" height={2} aria-hidden>
        <Line x1="0" y1="1" x2="100%" y2="1" stroke={borderStrong} strokeDasharray="3 3" />
      </Svg>
      <ReceiptSection rows={summaryRows} />
    </Card>
  )
}
