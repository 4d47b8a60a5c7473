import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Sparkline } from '@/src/components/charts/Sparkline'
import { Column, Icon, KpiCard, Row, Text, Touchable } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { ChangeIndicator } from './ChangeIndicator'
import { DASHBOARDS } from './dashboardDefinitions'
import { calculateKpiChange, findKpi, getKpiColor } from './kpis'
import { useLongFigureCheck } from './useLongFigureCheck'
import { selectPoints, usePeriods } from './usePeriods'

/** The cards sit side by side, or one above the other if a figure would become too small. */
export function KpiCardRow({ dashboard, posId }) {
  const kpis = DASHBOARDS[dashboard.name].cardKeys.map((key) => findKpi(dashboard, key))
  const isStacked = kpis.some(useLongFigureCheck())
  const Layout = isStacked ? Column : Row
  return (
    <Layout gap="md" align="stretch">
      {kpis.map((kpi) => (
        <Row key={kpi.key} align="stretch" isFlexible={!isStacked}>
          {kpi.key === 'lowStockCount' ? (
            <LowStockCard kpi={kpi} posId={posId} />
          ) : (
            <ComparedKpiCard kpi={kpi} />
          )}
        </Row>
      ))}
    </Layout>
  )
}

/** A KPI in a row of its own, beside a sparkline of the period. */
export function TrendCard({ dashboard, kpiKey }) {
  const values = selectPoints(usePeriods(dashboard), kpiKey).map((point) => point.value)
  return (
    <Row>
      <ComparedKpiCard kpi={findKpi(dashboard, kpiKey)} trailing={<Sparkline values={values} />} />
    </Row>
  )
}

function ComparedKpiCard({ kpi, trailing }) {
  const { t } = useTranslation('dashboards')
  const { formatCompactMoney, formatValue } = useFormat()
  const change = calculateKpiChange(kpi)

  function formatComparison() {
    if (!change) return t('change.unknown')
    const hasSize = change.percent ?? change.points
    const formatPrevious = kpi.type === 'money' ? formatCompactMoney : formatValue
    return hasSize && t('change.from', { value: formatPrevious(kpi.previousValue, kpi.type) })
  }

  return (
    <KpiCard
      label={t(`kpis.${kpi.key}`)}
      value={formatValue(kpi.value, kpi.type)}
      valueColor={getKpiColor(kpi)}
      trailing={trailing}
    >
      <Row gap="xs" isWrapping style={styles.comparison}>
        {change && <ChangeIndicator change={change} />}
        <Text variant="caption" color="textMuted">
          {formatComparison()}
        </Text>
      </Row>
    </KpiCard>
  )
}

function LowStockCard({ kpi, posId }) {
  const { t } = useTranslation('dashboards')
  const { formatValue } = useFormat()
  const params = { isLow: 'true', ...(posId && { posId }) }
  return (
    <Touchable onPress={() => router.push({ pathname: '/stock', params })} style={styles.link}>
      <KpiCard label={t('kpis.lowStockCount')} value={formatValue(kpi.value, kpi.type)}>
        <Row gap="xs">
          <Text variant="captionStrong" color="primary">
            {t('toReorder')}
          </Text>
          <Icon name="chevron-forward" size={13} color="primary" />
        </Row>
      </KpiCard>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  comparison: { rowGap: 0 },
  link: { flex: 1, flexDirection: 'row' },
})
