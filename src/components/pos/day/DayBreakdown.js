import { Big } from 'big.js'
import { useTranslation } from 'react-i18next'
import {
  Avatar,
  Card,
  DetailRow,
  Divider,
  ListCard,
  ListRow,
  Section,
} from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { APPEARANCE_BY_METHOD, UNPAID_APPEARANCE } from '@/src/utils/tenderMethods'
import { describeSalesCounts } from '../salesCounts'

const sortByAmount = (rows) => [...rows].sort((left, right) => Big(right.amount).cmp(left.amount))

function SalesAmountRow({ salesAmount, ...row }) {
  const value = useFormat().formatMoney(salesAmount.amount)
  return <ListRow subtitle={describeSalesCounts(salesAmount)} value={value} {...row} />
}

export function MethodList({ methods, unpaid }) {
  const { t } = useTranslation('pos')
  const hasUnpaid = unpaid.saleCount + unpaid.returnCount > 0
  if (methods.length === 0 && !hasUnpaid) return null
  return (
    <ListCard>
      {sortByAmount(methods).map(({ method, ...salesAmount }) => (
        <SalesAmountRow
          key={method}
          title={t(`codes:${method}`)}
          salesAmount={salesAmount}
          {...APPEARANCE_BY_METHOD[method]}
        />
      ))}
      {hasUnpaid && (
        <SalesAmountRow
          {...UNPAID_APPEARANCE}
          title={t('day.unpaid')}
          subtitle={t('day.notInTotal', { counts: describeSalesCounts(unpaid) })}
          salesAmount={unpaid}
        />
      )}
    </ListCard>
  )
}

export function MemberSection({ members }) {
  const { t } = useTranslation('pos')
  return (
    <Section title={t('day.byMember')}>
      <ListCard>
        {sortByAmount(members).map(({ memberId, displayName, ...salesAmount }) => (
          <SalesAmountRow
            key={memberId}
            leading={<Avatar name={displayName} />}
            title={displayName}
            salesAmount={salesAmount}
          />
        ))}
      </ListCard>
    </Section>
  )
}

export function SalesSection({ totals }) {
  const { t } = useTranslation('pos')
  const { formatMoney } = useFormat()
  return (
    <Section title={t('sales.title')}>
      <Card gap="sm">
        <DetailRow label={t('sales.gross')} value={formatMoney(totals.grossRevenue)} />
        <DetailRow label={t('sales.discounts')} value={formatMoney(Big(totals.discounts).neg())} />
        <DetailRow label={t('sales.returns')} value={formatMoney(Big(totals.returns).neg())} />
        <DetailRow label={t('sales.tax')} value={formatMoney(totals.tax)} />
        <Divider />
        <DetailRow label={t('common:total')} value={formatMoney(totals.total)} isTotal />
      </Card>
    </Section>
  )
}

export function CashSection({ cash }) {
  const { t } = useTranslation('pos')
  const { formatMoney } = useFormat()
  return (
    <Section title={t('cash.title')}>
      <Card gap="sm">
        <DetailRow label={t('cash.opening')} value={formatMoney(cash.opening)} />
        {cash.changes.map(({ documentType, amount }) => (
          <DetailRow
            key={documentType}
            label={t(`cash.sources.${documentType ?? 'compensation'}`)}
            value={formatMoney(amount)}
          />
        ))}
        <Divider />
        <DetailRow label={t('cash.closing')} value={formatMoney(cash.closing)} isTotal />
      </Card>
    </Section>
  )
}
