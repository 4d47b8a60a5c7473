import { Big } from 'big.js'
import { useTranslation } from 'react-i18next'
import { Card, DetailRow, Divider } from '@/src/components/common'
import { listTotalRows } from '@/src/components/sales/receipt/receiptRows'
import { useFormat } from '@/src/context/SessionContext'
import { isTradeType } from '../documentTypes'

export function DocumentTotals({ document }) {
  const { t } = useTranslation('documents')
  const formatters = useFormat()
  const { type, status, subtotal, discount, totalCost } = document
  if (!isTradeType(type)) return null
  // `totalCost` is null for an agent.
  const hasProfit = type === 'sale' && status === 'posted' && totalCost !== null
  return (
    <Card gap="sm">
      {listTotalRows(document, formatters).map((row) => (
        <DetailRow key={row.label} {...row} />
      ))}
      {hasProfit && (
        <>
          <Divider />
          <DetailRow label={t('detail.cost')} value={formatters.formatMoney(totalCost)} />
          <DetailRow
            label={t('detail.profit')}
            value={formatters.formatMoney(Big(subtotal).minus(discount).minus(totalCost))}
          />
        </>
      )}
    </Card>
  )
}
