/** The charts over time. Each takes the `dashboard`, its main `kpi`, a `label` and `onPress`. */
import { useTranslation } from 'react-i18next'
import { BarLineChart } from '@/src/components/charts/BarLineChart'
import { ChartLegend } from '@/src/components/charts/ChartLegend'
import { LineChart } from '@/src/components/charts/LineChart'
import { TimeBarChart } from '@/src/components/charts/TimeBarChart'
import { useFormat } from '@/src/context/SessionContext'
import { selectPoints, usePeriods } from './usePeriods'

export function SalesChart({ dashboard, kpi, ...chartProps }) {
  const { t } = useTranslation('dashboards')
  const { formatDateRange } = useFormat()
  const hasPrevious = dashboard.chart.previousRows.some((row) => Number(row[kpi.key]) !== 0)
  const describePrevious = (row) => ({
    title: formatDateRange({ from: row.date, to: row.endDate }),
    value: row[kpi.key],
  })
  const points = selectPoints(usePeriods(dashboard), kpi.key).map((point) => ({
    ...point,
    previous: hasPrevious ? describePrevious(point.previousRow) : undefined,
  }))
  const legendItems = [
    { label: t('legend.current'), shape: 'line', color: 'primary' },
    { label: t('legend.previous'), shape: 'dashes', color: 'textMuted' },
  ]
  return (
    <>
      <LineChart points={points} type={kpi.type} {...chartProps} />
      {hasPrevious && <ChartLegend items={legendItems} />}
    </>
  )
}

export function CashChart({ dashboard, kpi, ...chartProps }) {
  const points = selectPoints(usePeriods(dashboard), kpi.key)
  return <LineChart points={points} type={kpi.type} includesZero={false} {...chartProps} />
}

export function PeriodBarChart({ dashboard, kpi, ...chartProps }) {
  const points = selectPoints(usePeriods(dashboard), kpi.key)
  return <TimeBarChart points={points} type={kpi.type} {...chartProps} />
}

export function MarginChart({ dashboard, kpi, ...chartProps }) {
  const { t } = useTranslation('dashboards')
  const percentLabel = t('kpis.grossMarginPercent')
  const points = selectPoints(usePeriods(dashboard), kpi.key).map((point) => ({
    ...point,
    // When returns exceed sales, two negative amounts would plot as a healthy margin.
    percent: Number(point.row.netRevenue) > 0 ? point.row.grossMarginPercent : null,
  }))
  const legendItems = [
    { label: t('kpis.grossProfit'), color: 'primaryMuted' },
    { label: percentLabel, shape: 'line', color: 'brandAccent' },
  ]
  return (
    <>
      <BarLineChart points={points} percentLabel={percentLabel} {...chartProps} />
      <ChartLegend items={legendItems} />
    </>
  )
}
