import { Big } from 'big.js'
import { useTranslation } from 'react-i18next'
import { ListCard, ListRow, Section } from '@/src/components/common'
import { calculateChange } from '@/src/components/sales/receipt/receiptRows'
import { useFormat } from '@/src/context/SessionContext'
import { APPEARANCE_BY_METHOD, UNPAID_APPEARANCE } from '@/src/utils/tenderMethods'
import { isTradeType } from '../documentTypes'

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
            {...UNPAID_APPEARANCE}
            title={t('detail.unpaid', { context: type })}
            subtitle={t('detail.unpaidHint', { context: type })}
            value={formatMoney(unpaidAmount)}
          />
        )}
      </ListCard>
    </Section>
  )
}
