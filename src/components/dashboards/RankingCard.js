import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { RankedBars } from '@/src/components/charts/RankedBars'
import { Card, Text } from '@/src/components/common'
import { buildRowRoute, hasRowRoute } from '@/src/components/reports/reportRoutes'
import { DASHBOARDS } from './dashboardDefinitions'
import { findKpi } from './kpis'
import { useChartItems } from './useChartItems'

/** The largest parts of the main figure. Each opens its store, product, contact or member. */
export function RankingCard({ dashboard }) {
  const { t } = useTranslation('dashboards')
  const { heroKey, ranking } = DASHBOARDS[dashboard.name]
  const items = useChartItems(dashboard.ranking, heroKey).map(({ row, ...item }) => ({
    ...item,
    onPress: hasRowRoute(row) ? () => router.push(buildRowRoute(ranking.rowKind, row)) : undefined,
  }))
  if (items.length === 0) return null
  return (
    <Card gap="xs">
      <Text role="heading" variant="heading">
        {t(`rankings.${ranking.titleKey}`)}
      </Text>
      <RankedBars items={items} type={findKpi(dashboard, heroKey).type} />
    </Card>
  )
}
