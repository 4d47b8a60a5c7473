import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useDashboard } from '@/src/api/dashboards'
import {
  Banner,
  DateRangeFilter,
  FloatingButton,
  Header,
  PosFilter,
  QueryContent,
  Row,
  Screen,
  ScreenContent,
} from '@/src/components/common'
import { ShareTableAction } from '@/src/components/exports/ShareTableAction'
import { buildReportRoute } from '@/src/components/reports/reportRoutes'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { usePosFilter } from '@/src/hooks/usePosFilter'
import { useStoredState } from '@/src/hooks/useStoredState'
import { DASHBOARDS, DEFAULT_DASHBOARD_NAME } from './dashboardDefinitions'
import { DashboardSelector } from './DashboardSelector'
import { DashboardSkeleton } from './DashboardSkeleton'
import { EmptyPeriod } from './EmptyPeriod'
import { FirstSteps } from './FirstSteps'
import { HeroCard } from './HeroCard'
import { InsightList } from './InsightList'
import { KpiCardRow, TrendCard } from './KpiCards'
import { RankingCard } from './RankingCard'
import { useDashboardRange } from './useDashboardRange'

export function DashboardScreen() {
  const { t } = useTranslation('dashboards')
  const { business } = useSession()
  const [name, selectName] = useStoredState('dashboard', DEFAULT_DASHBOARD_NAME)
  const range = useDashboardRange()
  const { posId } = usePosFilter()
  const selector = useDisclosure()
  const query = useDashboard(name, range, posId)
  const title = t(`names.${name}`)
  const filters = { from: range.from, to: range.to, posId }

  const header = (
    <Header
      title={title}
      subtitle={business.name}
      navigation="none"
      onTitlePress={selector.open}
      actions={
        <ShareTableAction route="/reports/{name}" path={{ name }} query={filters} title={title} />
      }
    >
      <Row gap="sm" isWrapping>
        <DateRangeFilter range={range} />
        <PosFilter />
      </Row>
    </Header>
  )

  return (
    <Screen header={header}>
      <ScreenContent key={name} onRefresh={query.refetch}>
        <OutdatedRangeBanner query={query} range={range} />
        <QueryContent query={query} skeleton={<DashboardSkeleton />}>
          {(dashboard) => <DashboardBody dashboard={dashboard} range={range} filters={filters} />}
        </QueryContent>
      </ScreenContent>
      {!query.data?.setup && (
        <FloatingButton label={t('newSale')} onPress={() => router.push('/sale')} />
      )}
      {selector.isOpen && (
        <DashboardSelector selectedName={name} onSelect={selectName} onClose={selector.close} />
      )}
    </Screen>
  )
}

function DashboardBody({ dashboard, range, filters }) {
  if (dashboard.setup) return <FirstSteps setup={dashboard.setup} />
  const { trendKey } = DASHBOARDS[dashboard.name]
  const openReport = () => router.push(buildReportRoute(dashboard.name, filters))
  return (
    <>
      {dashboard.isEmpty ? (
        <EmptyPeriod dashboard={dashboard} range={range} />
      ) : (
        <HeroCard dashboard={dashboard} onOpenReport={openReport} />
      )}
      <KpiCardRow dashboard={dashboard} posId={filters.posId} />
      <InsightList insights={dashboard.insights} filters={filters} />
      {trendKey && !dashboard.isEmpty && <TrendCard dashboard={dashboard} kpiKey={trendKey} />}
      <RankingCard dashboard={dashboard} />
    </>
  )
}

/** Names the dates of cached figures when the preset has since moved on to other dates. */
function OutdatedRangeBanner({ query, range }) {
  const { t } = useTranslation('dashboards')
  const { formatDateRange } = useFormat()
  if (!query.data || query.isFetching || query.data.endDate === range.to) return null
  const dates = formatDateRange({ from: query.data.startDate, to: query.data.endDate })
  return <Banner tone="info" message={t('outdated', { dates })} />
}
