import { Big } from 'big.js'
import { useTranslation } from 'react-i18next'
import { Column, DetailRow, FigureCard, ProgressBar } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'

const BAR_COLORS = { income: 'primary', expenses: 'brandAccent' }

/** The `totals` of an income statement. `period` is text to show in the label. */
export function ProfitCard({ totals, period }) {
  const { t } = useTranslation('statements')
  const { formatMoney, formatPercent } = useFormat()
  const netProfit = Big(totals.netProfit)
  const title = t(netProfit.lt(0) ? 'profit.loss' : 'codes:net_profit')
  const margin = Big(totals.income).gt(0) ? netProfit.times(100).div(totals.income) : null
  const maxAmount = Math.max(Number(totals.income), Number(totals.expenses))
  return (
    <FigureCard
      label={period ? `${title} · ${period}` : title}
      value={formatMoney(netProfit)}
      valueColor={netProfit.lt(0) ? 'danger' : 'text'}
      caption={margin && t('profit.margin', { percent: formatPercent(margin.abs(), 1) })}
    >
      {Object.entries(BAR_COLORS).map(([key, color]) => (
        <Column key={key} gap="xs">
          <DetailRow label={t(`profit.${key}`)} value={formatMoney(totals[key])} />
          <ProgressBar fraction={maxAmount > 0 ? totals[key] / maxAmount : 0} color={color} />
        </Column>
      ))}
    </FigureCard>
  )
}
