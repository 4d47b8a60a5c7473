import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Banner, Column, DetailRow, Divider, FigureCard } from '@/src/components/common'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { shiftDate } from '@/src/utils/dates'
import { getFiscalYearStart, MIN_DATE } from '../bookDates'
import { buildStatementRoute } from '../bookRoutes'

export function LedgerSummary({ totals, period }) {
  const { t } = useTranslation('finance')
  const { formatDate, formatMoney } = useFormat()
  return (
    <FigureCard
      label={t('ledger.closing', { date: formatDate(period.to) })}
      value={formatMoney(totals.closing)}
    >
      <Divider />
      <Column gap="xs">
        <DetailRow label={t('ledger.opening')} value={formatMoney(totals.opening)} />
        <DetailRow label={t('debits')} value={formatMoney(totals.debit)} />
        <DetailRow label={t('credits')} value={formatMoney(totals.credit)} />
      </Column>
    </FigureCard>
  )
}

/** There are no closing entries, so this account's ledger lacks the profit of earlier years. */
export function RetainedEarningsNotice({ book, date }) {
  const { t } = useTranslation('finance')
  const to = shiftDate(getFiscalYearStart(useSession().business, date), -1)
  const route = buildStatementRoute('income-statement', { book, from: MIN_DATE, to })
  return (
    <Banner
      tone="info"
      message={t('ledger.retainedEarnings', { date: to })}
      action={{ label: t('view'), onPress: () => router.push(route) }}
    />
  )
}
