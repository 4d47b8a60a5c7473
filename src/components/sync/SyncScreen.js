import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { Banner, Button, CardList, EmptyState, Header, Screen } from '@/src/components/common'
import { useOutbox, useOutboxItems } from '@/src/context/OutboxContext'
import { useIsOnline } from '@/src/hooks/useIsOnline'
import { listSyncEntries } from './syncEntries'
import { SyncEntry } from './SyncEntry'

export function SyncScreen() {
  const { t } = useTranslation('sync')
  const isOnline = useIsOnline()
  const items = useOutboxItems()
  const flush = useMutation({ mutationFn: useOutbox().flush })
  const waitingItems = items.filter((item) => !item.error)
  const isDelayed = !isOnline || waitingItems.some((item) => item.isDelayed)

  const connectionBanner = isDelayed && (
    <Banner
      tone="warning"
      icon="cloud-offline"
      title={t(isOnline ? 'unreachable' : 'common:offlineState.title')}
      message={t('delayedMessage')}
    />
  )
  const footer = isOnline && waitingItems.length > 0 && (
    <Button label={t('syncNow')} isLoading={flush.isPending} onPress={() => flush.mutate()} />
  )
  return (
    <Screen header={<Header title={t('title')} />} footer={footer} showsSyncBanner={false}>
      <CardList
        items={listSyncEntries(items)}
        header={connectionBanner}
        getSectionTitle={(entry) => t(entry.error ? 'refused' : 'waiting')}
        renderRow={(entry) => <SyncEntry entry={entry} />}
        emptyState={
          <EmptyState
            icon="cloud-done-outline"
            tone="success"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        }
      />
    </Screen>
  )
}
