import { useQueryClient } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { invalidateEntities } from '@/src/api/queries'
import { Row, Screen, ScreenContent } from '@/src/components/common'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { useNow } from '@/src/hooks/useNow'
import { AgentLinks } from './AgentLinks'
import { ClockCard } from './ClockCard'
import { ClockHeader } from './ClockHeader'
import { BalanceKpi, LastShiftKpi, SalesKpi } from './HomeKpis'
import { TrackingNotice } from './TrackingNotice'
import { WeekCard } from './WeekCard'

function getDayPeriod(hour) {
  if (hour < 12) return 'morning'
  return hour < 18 ? 'afternoon' : 'evening'
}

/** Home for employees and agents. */
export function StaffHomeScreen() {
  const { t } = useTranslation('attendance')
  const queryClient = useQueryClient()
  const { member } = useSession()
  const { date, hour } = useFormat().toLocalTime(useNow())
  const isAgent = member.role === 'agent'
  const refreshHome = () => invalidateEntities(queryClient, ['attendance', 'member', 'document'])

  return (
    <Screen header={<ClockHeader title={t(`greeting.${getDayPeriod(hour)}`)} navigation="none" />}>
      <ScreenContent onRefresh={refreshHome}>
        <TrackingNotice />
        <ClockCard />
        <Row align="stretch">
          {isAgent ? <SalesKpi date={date} /> : <LastShiftKpi />}
          <BalanceKpi />
        </Row>
        {isAgent && <AgentLinks />}
        <WeekCard memberId={member.id} />
      </ScreenContent>
    </Screen>
  )
}
