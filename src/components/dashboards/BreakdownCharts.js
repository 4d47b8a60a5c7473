/** The charts of a figure's parts. Each takes the same props as those in PeriodCharts.js. */
import { Big } from 'big.js'
import { useTranslation } from 'react-i18next'
import { ChartLegend } from '@/src/components/charts/ChartLegend'
import { DonutChart } from '@/src/components/charts/DonutChart'
import { GroupedBars } from '@/src/components/charts/GroupedBars'
import { RankedBars } from '@/src/components/charts/RankedBars'
import { WaterfallChart } from '@/src/components/charts/WaterfallChart'
import { Avatar, IconCircle, ProductAvatar, Touchable } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { findKpi } from './kpis'
import { useChartItems } from './useChartItems'

const DEBT_COLORS = { receivables: 'primary', payables: 'brandAccent' }

/** These charts are text already, so a screen reader gets that text, and `label` as a hint. */
function PressableChart({ label, ...props }) {
  return <Touchable accessibilityHint={label} {...props} />
}

function RowAvatar({ dashboard, row }) {
  if (!row.name) return <IconCircle icon="walk-outline" tone="neutral" />
  const RecordAvatar = dashboard.name === 'top-products' ? ProductAvatar : Avatar
  return <RecordAvatar name={row.name} />
}

export function RankingChart({ dashboard, kpi, ...chartProps }) {
  const { t } = useTranslation('dashboards')
  const { formatValue } = useFormat()
  const items = useChartItems(dashboard.chart.rows, kpi.key).map(({ row, ...item }) => ({
    ...item,
    leading: <RowAvatar dashboard={dashboard} row={row} />,
    caption: t(`rowCaptions.${dashboard.name}`, {
      count: row.saleCount,
      saleCount: formatValue(row.saleCount, 'integer'),
      averageSale: formatValue(row.averageSale, 'money'),
      commission: formatValue(row.commission, 'money'),
      quantity: formatValue(row.quantitySold, 'quantity'),
      margin: formatValue(row.grossMarginPercent, 'percent'),
    }),
  }))
  return (
    <PressableChart {...chartProps}>
      <RankedBars items={items} type={kpi.type} />
    </PressableChart>
  )
}

export function InventoryChart({ dashboard, kpi, ...chartProps }) {
  const { t } = useTranslation('dashboards')
  const items = useChartItems(dashboard.chart.rows, kpi.key)
  return (
    <PressableChart {...chartProps}>
      <DonutChart items={items} caption={t('atCost')} otherLabel={t('others')} />
    </PressableChart>
  )
}

export function AgingChart({ dashboard, label, onPress }) {
  const { t } = useTranslation('dashboards')
  const series = Object.entries(DEBT_COLORS).map(([key, color]) => ({
    key,
    color,
    label: t(`columns.${key}`),
  }))
  const groups = dashboard.chart.rows.map((row) => ({
    label: t(`ages.${row.id}`),
    bars: series.map((bar) => ({ ...bar, value: row[bar.key] })),
  }))
  return (
    <>
      <PressableChart label={label} onPress={onPress}>
        <GroupedBars groups={groups} />
      </PressableChart>
      <ChartLegend items={series} />
    </>
  )
}

export function RevenueWaterfallChart({ dashboard, label, onPress }) {
  const { t } = useTranslation('dashboards')
  const buildStep = (key, color, isTotal) => ({
    label: t(`waterfall.${key}`),
    value: Big(findKpi(dashboard, key).value)
      .times(isTotal ? 1 : -1)
      .toFixed(2),
    color,
    isTotal,
  })
  const steps = [
    buildStep('grossRevenue', 'primaryMuted', true),
    buildStep('discounts', 'brandAccent', false),
    buildStep('returns', 'danger', false),
    buildStep('netRevenue', 'primary', true),
  ]
  return <WaterfallChart steps={steps} label={label} onPress={onPress} />
}
