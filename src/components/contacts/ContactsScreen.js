import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useBalanceSummary } from '@/src/api/contacts'
import {
  Chip,
  EmptyState,
  FloatingButton,
  Header,
  HeaderAction,
  KpiCard,
  NoMatchesState,
  PagedList,
  Row,
  Screen,
  SearchField,
  SegmentBar,
} from '@/src/components/common'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { ContactRow } from './ContactRow'
import { CONTACT_FILTERS, useContactList } from './useContactList'

const CONTACT_TYPES = ['customer', 'supplier']

export function ContactsScreen() {
  const { t } = useTranslation('contacts')
  const { can } = useSession()
  const startsOnSuppliers = useLocalSearchParams().type === 'supplier' && can('manage')
  const [type, setType] = useState(startsOnSuppliers ? 'supplier' : 'customer')
  const [filterName, setFilterName] = useState('all')
  const [search, setSearch] = useState('')
  const { query, contacts } = useContactList({ type, filterName, search })
  const summary = useBalanceSummary(type)
  const isFiltered = Boolean(search) || filterName !== 'all'
  const isEmpty = !isFiltered && contacts.length === 0 && Boolean(query.data)

  function clearFilters() {
    setFilterName('all')
    setSearch('')
  }

  const addAction = {
    label: t('common:contactPicker.create', { context: type }),
    onPress: () => router.push(`/contacts/edit?type=${type}`),
  }
  const importAction = can('administer') && {
    label: t('list.import'),
    onPress: () => router.push(`/import?entity=${type}s`),
  }
  const header = (
    <Header
      title={t(can('manage') ? 'list.title' : 'list.agentTitle')}
      actions={importAction && <HeaderAction {...importAction} />}
    >
      <SearchField value={search} onChange={setSearch} placeholder={t('list.search')} />
    </Header>
  )
  const emptyState = (
    <EmptyState
      icon="people-outline"
      title={t('list.emptyTitle', { context: type })}
      message={t('list.emptyMessage', { context: type })}
      action={addAction}
    />
  )
  return (
    <Screen header={header}>
      {can('manage') && (
        <SegmentBar
          options={CONTACT_TYPES.map((value) => ({ value, label: t(`list.types.${value}`) }))}
          value={type}
          onChange={setType}
        />
      )}
      <PagedList
        scrollResetKey={`${type}:${search}`}
        query={query}
        items={contacts}
        onRefresh={() => Promise.all([query.refetch(), summary.refetch()])}
        header={
          <>
            {!search && !isEmpty && <BalanceSummary type={type} summary={summary.data} />}
            <FilterChips value={filterName} onChange={setFilterName} />
          </>
        }
        renderRow={(contact) => <ContactRow contact={contact} />}
        emptyState={isFiltered ? <NoMatchesState onClear={clearFilters} /> : emptyState}
      />
      {!isEmpty && <FloatingButton {...addAction} />}
    </Screen>
  )
}

/** `summary` is undefined while it loads. */
function BalanceSummary({ type, summary }) {
  const { t } = useTranslation('contacts')
  const { formatValue } = useFormat()
  return (
    <Row align="stretch">
      <KpiCard
        label={t('list.total', { context: type })}
        value={formatValue(summary?.balance, 'money')}
      />
      <KpiCard label={t('list.openCount')} value={formatValue(summary?.contactCount, 'integer')} />
    </Row>
  )
}

function FilterChips({ value, onChange }) {
  const { t } = useTranslation('contacts')
  return (
    <Row gap="sm" isWrapping>
      {Object.keys(CONTACT_FILTERS).map((name) => (
        <Chip
          key={name}
          label={t(`list.filters.${name}`)}
          isSelected={name === value}
          onPress={() => onChange(name)}
        />
      ))}
    </Row>
  )
}
