import { useTranslation } from 'react-i18next'
import { useAgentSales } from '@/src/api/compensation'
import { useOwnMember } from '@/src/api/members'
import { KpiCard } from '@/src/components/common'
import { describePayBalance } from '@/src/components/pay/payLabels'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { formatDuration } from '@/src/utils/durations'
import { useMemberRecords } from './useMemberRecords'
import { getWorkedMs } from './workedTime'

export function SalesKpi({ date }) {
  const { t } = useTranslation('attendance')
  const { formatValue } = useFormat()
  const { data: sales } = useAgentSales(date)
  return (
    <KpiCard
      label={t('home.salesToday')}
      value={formatValue(sales?.netRevenue, 'money')}
      caption={sales && t('home.saleCount', { count: sales.saleCount })}
    />
  )
}

export function LastShiftKpi() {
  const { t } = useTranslation('attendance')
  const { formatDay, formatValue } = useFormat()
  const { records } = useMemberRecords(useSession().member.id)
  const record = records.find(({ clockOut }) => clockOut)
  return (
    <KpiCard
      label={t('home.lastShift')}
      value={formatValue(record && formatDuration(getWorkedMs(record)), 'text')}
      caption={record && formatDay(record.date)}
    />
  )
}

export function BalanceKpi() {
  const { t } = useTranslation('attendance')
  const { formatValue } = useFormat()
  const balance = useOwnMember().data?.balance
  return (
    <KpiCard
      label={t('home.balance')}
      value={formatValue(balance, 'money')}
      caption={balance && describePayBalance(balance, { isOwn: true })}
    />
  )
}
