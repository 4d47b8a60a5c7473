import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useJournalEntries } from '@/src/api/journals'
import {
  ChipBar,
  EmptyState,
  FloatingButton,
  Header,
  NoMatchesState,
  PagedList,
  Row,
  Screen,
  SearchField,
} from '@/src/components/common'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { useDebouncedValue } from '@/src/hooks/useDebouncedValue'
import { BookFilter } from '../BookFilter'
import { ModeOffBanner } from '../ModeOffBanner'
import { PeriodFilter } from '../PeriodFilter'
import { useAccountingPeriod, useBookSelection } from '../useBookFilters'
import { EntryRow } from './EntryRow'
import { APPEARANCE_BY_SOURCE } from './entrySources'

export function JournalScreen() {
  const { t } = useTranslation('finance')
  const params = useLocalSearchParams()
  const { business, can } = useSession()
  const { formatDay } = useFormat()
  const selection = useBookSelection()
  const period = useAccountingPeriod('journalPeriod', 'fiscalYear')
  const [source, setSource] = useState(params.source)
  const [searchText, setSearchText] = useState('')
  const search = useDebouncedValue(searchText.trim())
  const query = { ...selection.query, from: period.from, to: period.to, source, search }
  const entries = useJournalEntries(query)

  const canPost = can('administer') && business.financialMode
  const addAction = { label: t('journal.add'), onPress: () => router.push('/books/edit/entry') }
  // The route's source comes first, so that its chip is visible without scrolling.
  const sources = new Set([undefined, params.source, ...Object.keys(APPEARANCE_BY_SOURCE)])
  const sourceOptions = [...sources].map((value) => ({
    value,
    label: t(value ? `codes:${value}` : 'common:all'),
  }))

  function clearFilters() {
    setSource(undefined)
    setSearchText('')
  }

  const header = (
    <Header title={t('links.journal.title')}>
      <SearchField value={searchText} onChange={setSearchText} placeholder={t('journal.search')} />
      <Row gap="sm" isWrapping>
        <PeriodFilter period={period} />
        <BookFilter selection={selection} />
      </Row>
    </Header>
  )
  const emptyPeriodState = (
    <EmptyState
      icon="book-outline"
      title={t('journal.emptyTitle')}
      message={t('journal.emptyMessage')}
      action={canPost ? addAction : undefined}
    />
  )
  return (
    <Screen header={header}>
      <ModeOffBanner />
      <ChipBar options={sourceOptions} value={source} onChange={setSource} />
      <PagedList
        // The key resets the scroll position when a filter changes.
        key={JSON.stringify(query)}
        query={entries}
        getSectionTitle={(entry) => formatDay(entry.date)}
        renderRow={(entry) => <EntryRow entry={entry} />}
        emptyState={source || search ? <NoMatchesState onClear={clearFilters} /> : emptyPeriodState}
      />
      {canPost && entries.data?.length > 0 && <FloatingButton {...addAction} isLabelHidden />}
    </Screen>
  )
}
