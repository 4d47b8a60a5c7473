import { Big } from 'big.js'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Card, DetailRow, Section } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { TenderFields } from './TenderFields'
import { fillRemainder, sumTenders } from './tenders'

/** How a purchase or a return is paid. What the tenders leave of `total` goes to the balance. */
export function SettlementSection({ total, requiresFullPayment }) {
  const { t } = useTranslation('documents', { keyPrefix: 'detail' })
  const { formatMoney } = useFormat()
  const [context, tenders] = useWatch({ name: ['type', 'tenders'] })
  const unpaidAmount = Big(total).minus(sumTenders(fillRemainder(tenders, total)))
  return (
    <Section title={t('tenders', { context })}>
      <Card gap="md">
        <TenderFields
          total={total}
          unpaidLabel={!requiresFullPayment && t('unpaid', { context })}
        />
        {!requiresFullPayment && unpaidAmount.gt(0) && (
          <DetailRow label={t('unpaidHint', { context })} value={formatMoney(unpaidAmount)} />
        )}
      </Card>
    </Section>
  )
}
