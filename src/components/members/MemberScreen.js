import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useMember } from '@/src/api/members'
import {
  Banner,
  DetailSkeleton,
  Header,
  QueryContent,
  Screen,
  ScreenContent,
} from '@/src/components/common'
import { MemberActions } from './MemberActions'
import { MemberCard } from './MemberCard'
import { MemberForm } from './MemberForm'

export function MemberScreen() {
  const { t } = useTranslation('members')
  const query = useMember(useLocalSearchParams().id)
  const header = <Header title={t('editor.title')} subtitle={query.data?.displayName} />
  if (query.data?.active) return <MemberForm member={query.data} header={header} />
  return (
    <Screen header={header}>
      <ScreenContent onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={<DetailSkeleton />}>
          {(member) => <InactiveMember member={member} />}
        </QueryContent>
      </ScreenContent>
    </Screen>
  )
}

function InactiveMember({ member }) {
  const { t } = useTranslation('members')
  return (
    <>
      <MemberCard member={member} />
      <Banner
        tone="info"
        message={t(member.email ? 'status.inactive' : 'errors:account_deleted')}
      />
      <MemberActions member={member} />
    </>
  )
}
