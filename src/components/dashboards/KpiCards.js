import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Sparkline } from '@/src/components/charts/Sparkline'
import { useShortFormat } from '@/src/components/charts/useShortFormat'
import { Icon, KpiCard, Row, Text, Touchable } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { ChangeIndicator } from './ChangeIndicator'
import { DASHBOARDS } from './dashboardDefinitions'
import { calculateKpiChange, findKpi, getKpiColor } from './kpis'
import { selectPoints, usePeriods } from './usePeriods'

/** Two KPIs side by side. A third gets a row of its own, with its trend. */
export function KpiCards({ dashboard, posId }) {
  const kpis = DASHBOARDS[dashboard.name].cardKeys.map((key) => findKpi(dashboard, key))
  return (
    <>
      <Row align="stretch">
        {kpis
          .slice(0, 2)
          .map((kpi) =>
            kpi.key === 'lowStockCount' ? (
              <LowStockCard key={kpi.key} kpi={kpi} posId={posId} />
            ) : (
              <ComparedKpiCard key={kpi.key} kpi={kpi} />
            ),
          )}
      </Row>
      {kpis[2] && (
        <Row>
          <ComparedKpiCard kpi={kpis[2]} trailing={<Trend dashboard={dashboard} kpi={kpis[2]} />} />
        </Row>
      )}
    </>
  )
}

function Trend({ dashboard, kpi }) {
  const points = selectPoints(usePeriods(dashboard), kpi.key)
  return <Sparkline values={points.map((point) => point.value)} />
}

function ComparedKpiCard({ kpi, trailing }) {
  const { t } = useTranslation('dashboards')
  const { formatValue } = useFormat()
  const formatShort = useShortFormat()
  const change = calculateKpiChange(kpi)
  const hasOtherPreviousValue = kpi.previousValue !== null && change?.direction !== 'flat'
  return (
    <KpiCard
      label={t(`kpis.${kpi.key}`)}
      value={formatValue(kpi.value, kpi.type)}
      valueColor={getKpiColor(kpi)}
      caption={kpi.previousValue === null ? t('change.unknown') : undefined}
      trailing={trailing}
    >
      {kpi.previousValue !== null && (
        <Row gap="xs" isWrapping style={styles.comparison}>
          {change && <ChangeIndicator change={change} />}
          {hasOtherPreviousValue && (
            <Text variant="caption" color="textMuted">
              {t('change.from', { value: formatShort(kpi.previousValue, kpi.type) })}
            </Text>
          )}
        </Row>
      )}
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
