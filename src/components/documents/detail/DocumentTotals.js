import { Big } from 'big.js'
import { useTranslation } from 'react-i18next'
import { Card, DetailRow, Divider, ListCard, ListRow, Section } from '@/src/components/common'
import { calculateChange, listTotalRows } from '@/src/components/sales/receipt/receiptRows'
import { useFormat } from '@/src/context/SessionContext'
import { APPEARANCE_BY_METHOD, isTradeType } from '../documentTypes'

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

export function DocumentTenders({ document }) {
  const { t } = useTranslation('documents')
  const { formatMoney } = useFormat()
  const { type, status, reason, tenders, total, tenderTotal } = document
  const unpaidAmount = Big(total).minus(tenderTotal)
  const hasUnpaidAmount = isTradeType(type) && status !== 'draft' && unpaidAmount.gt(0)
  if (reason === 'transfer' || (tenders.length === 0 && !hasUnpaidAmount)) return null

  function describeChange(tender) {
    const change = calculateChange([tender])
    if (change.eq(0)) return undefined
    const received = formatMoney(tender.receivedAmount)
    return t('detail.change', { received, change: formatMoney(change) })
  }

  return (
    <Section title={t('detail.tenders', { context: type })}>
      <ListCard>
        {tenders.map((tender, index) => (
          <ListRow
            key={index}
            {...APPEARANCE_BY_METHOD[tender.method]}
            title={t(`codes:${tender.method}`)}
            subtitle={describeChange(tender)}
            value={formatMoney(tender.amount)}
          />
        ))}
        {hasUnpaidAmount && (
          <ListRow
            icon="hourglass-outline"
            tone="warning"
            title={t('detail.unpaid', { context: type })}
            subtitle={t('detail.unpaidHint', { context: type })}
            value={formatMoney(unpaidAmount)}
          />
        )}
      </ListCard>
    </Section>
  )
}
