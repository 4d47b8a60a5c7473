import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Avatar, Header, ListCard, ListRow, Screen } from '@/src/components/common'
import { OwnBalanceCard } from '@/src/components/pay/BalanceCard'
import { useSession } from '@/src/context/SessionContext'
import { AgentLinks } from './AgentLinks'
import { MemberHistory } from './MemberHistory'
import { TrackingNotice } from './TrackingNotice'

export function MeScreen() {
  const { t } = useTranslation('attendance')
  const { business, member } = useSession()
  const header = <Header title={t('common:tabs.me')} subtitle={business.name} navigation="none" />
  return (
    <Screen header={header}>
      <MemberHistory member={member}>
        <TrackingNotice />
        <ListCard>
          <ListRow
            leading={<Avatar name={member.displayName} />}
            title={member.displayName}
            subtitle={t('links.accountHint')}
            onPress={() => router.push('/account')}
          />
        </ListCard>
        <OwnBalanceCard />
        {member.role === 'agent' && <AgentLinks />}
      </MemberHistory>
    </Screen>
  )
}
