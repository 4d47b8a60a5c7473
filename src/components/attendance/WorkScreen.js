import { useTranslation } from 'react-i18next'
import { Screen } from '@/src/components/common'
import { OwnBalanceCard } from '@/src/components/pay/BalanceCard'
import { useSession } from '@/src/context/SessionContext'
import { ClockCard } from './ClockCard'
import { ClockHeader } from './ClockHeader'
import { MemberHistory } from './MemberHistory'
import { TrackingNotice } from './TrackingNotice'

/** An admin's or manager's own clock, attendance and pay. */
export function WorkScreen() {
  const { t } = useTranslation()
  return (
    <Screen header={<ClockHeader title={t('moreLinks.work.title')} />}>
      <MemberHistory member={useSession().member}>
        <TrackingNotice />
        <ClockCard />
        <OwnBalanceCard />
      </MemberHistory>
    </Screen>
  )
}
