import { router, useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useJournalEntry } from '@/src/api/journals'
import {
  Button,
  DetailSkeleton,
  Header,
  QueryContent,
  Row,
  Screen,
  ScreenContent,
} from '@/src/components/common'
import { useSession } from '@/src/context/SessionContext'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { EntryDetails } from './EntryDetails'
import { ReversalSheet } from './ReversalSheet'

export function EntryScreen() {
  const { t } = useTranslation('finance')
  const { id } = useLocalSearchParams()
  const { business, can } = useSession()
  const query = useJournalEntry(id)
  const sheet = useDisclosure()
  const entry = query.data
  const isOriginalManualEntry = entry?.source === 'manual' && !entry.reversedEntryId

  const footer = isOriginalManualEntry && can('administer') && business.financialMode && (
    <Row gap="sm" align="stretch">
      <Button
        variant="secondary"
        icon="copy-outline"
        label={t('entry.duplicate')}
        isFlexible
        onPress={() => router.push(`/books/edit/entry?duplicateId=${id}`)}
      />
      {!entry.reversalId && (
        <Button
          variant="danger"
          icon="refresh-outline"
          label={t('reversal.action')}
          isFlexible
          onPress={sheet.open}
        />
      )}
    </Row>
  )
  return (
    <Screen header={<Header title={t('entry.title')} />} footer={footer}>
      <ScreenContent onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={<DetailSkeleton />}>
          {() => <EntryDetails entry={entry} />}
        </QueryContent>
      </ScreenContent>
      {sheet.isOpen && <ReversalSheet entry={entry} onClose={sheet.close} />}
    </Screen>
  )
}
