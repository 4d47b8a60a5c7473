import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import {
  Button,
  Header,
  ListCard,
  ListRow,
  Screen,
  ScreenContent,
  Section,
} from '@/src/components/common'
import { MemberCard } from '@/src/components/members/MemberCard'
import { useScopeFormatter } from '@/src/components/members/useScopeFormatter'
import { useOutboxItems } from '@/src/context/OutboxContext'
import { useSession } from '@/src/context/SessionContext'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { useSignOut } from '@/src/hooks/useSignOut'
import { AppInfoSection } from './AppInfoSection'
import { NameSheet } from './NameSheet'

export function AccountScreen() {
  const { t } = useTranslation('account')
  const { business, member } = useSession()
  const formatScope = useScopeFormatter()
  const nameSheet = useDisclosure()
  const signOut = useSignOut()
  const subtitle = `${business.name} · ${formatScope(member)}`
  const footer = (
    <Button variant="secondary" icon="log-out-outline" label={t('signOut')} onPress={signOut} />
  )
  return (
    <Screen header={<Header title={t('title')} subtitle={subtitle} />} footer={footer}>
      <ScreenContent>
        <MemberCard member={member} />
        <Section title={t('profileSection')}>
          <ListCard>
            <ListRow icon="person-outline" title={t('name.title')} onPress={nameSheet.open} />
            <ListRow
              icon="lock-closed-outline"
              tone="info"
              title={t('password.title')}
              onPress={() => router.push('/account/password')}
            />
          </ListCard>
        </Section>
        <AppInfoSection>
          <SyncRow />
        </AppInfoSection>
        <ListCard>
          <ListRow
            icon="trash-outline"
            tone="danger"
            title={t('deletion.title')}
            titleColor="danger"
            onPress={() => router.push('/account/delete')}
          />
        </ListCard>
      </ScreenContent>
      {nameSheet.isOpen && <NameSheet onClose={nameSheet.close} />}
    </Screen>
  )
}

function getSyncStatus(outboxItems) {
  const refusedCount = outboxItems.filter((item) => item.error).length
  if (refusedCount > 0)
    return { key: 'common:syncBanner.refused', count: refusedCount, tone: 'danger' }
  if (outboxItems.length > 0)
    return { key: 'sync.waiting', count: outboxItems.length, tone: 'warning' }
  return { key: 'sync.complete', tone: 'success' }
}

function SyncRow() {
  const { t } = useTranslation('account')
  const { key, count, tone } = getSyncStatus(useOutboxItems())
  return (
    <ListRow
      icon="sync-outline"
      tone={tone}
      title={t('sync.title')}
      subtitle={t(key, { count })}
      onPress={() => router.push('/sync')}
    />
  )
}
