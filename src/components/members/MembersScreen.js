import { keepPreviousData } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useInvites } from '@/src/api/invites'
import { useMembers } from '@/src/api/members'
import {
  Avatar,
  ChipBar,
  EmptyState,
  FloatingButton,
  Header,
  ListRow,
  NoMatchesState,
  PagedList,
  Screen,
  SearchField,
} from '@/src/components/common'
import { useSession } from '@/src/context/SessionContext'
import { useDebouncedValue } from '@/src/hooks/useDebouncedValue'
import { PendingInvites } from './PendingInvites'
import { RoleBadge } from './RoleBadge'
import { useScopeFormatter } from './useScopeFormatter'

const QUERIES_BY_FILTER = {
  active: { active: true },
  manager: { active: true, role: 'manager' },
  agent: { active: true, role: 'agent' },
  employee: { active: true, role: 'employee' },
  admin: { active: true, role: 'admin' },
  inactive: { active: false },
}

export function MembersScreen() {
  const { t } = useTranslation('members')
  const [searchText, setSearchText] = useState('')
  const [filter, setFilter] = useState('active')
  const search = useDebouncedValue(searchText.trim())
  const query = { ...QUERIES_BY_FILTER[filter], search }
  const members = useMembers(query, { placeholderData: search ? keepPreviousData : undefined })
  const invites = useInvites()
  const hasInviteSection = invites.data?.length > 0 || (invites.isError && !members.isError)
  const isUnfiltered = filter === 'active' && !search
  const filterOptions = Object.keys(QUERIES_BY_FILTER).map((value) => ({
    value,
    label: t(`filters.${value}`),
  }))

  function clearFilters() {
    setSearchText('')
    setFilter('active')
  }

  const header = (
    <Header title={t('title')}>
      <SearchField value={searchText} onChange={setSearchText} placeholder={t('search')} />
    </Header>
  )
  return (
    <Screen header={header}>
      <ChipBar options={filterOptions} value={filter} onChange={setFilter} />
      <PagedList
        query={members}
        header={isUnfiltered && hasInviteSection && <PendingInvites query={invites} />}
        getSectionTitle={() => (isUnfiltered ? t('team') : null)}
        renderRow={(member) => <MemberRow member={member} />}
        emptyState={
          search ? <NoMatchesState onClear={clearFilters} /> : <NoMembersState filter={filter} />
        }
        onRefresh={() => Promise.all([members.refetch(), invites.refetch()])}
      />
      <FloatingButton
        icon="person-add-outline"
        label={t('invite.action')}
        onPress={() => router.push('/settings/invite')}
      />
    </Screen>
  )
}

function MemberRow({ member }) {
  const { t } = useTranslation('members')
  const formatScope = useScopeFormatter()
  const isSelf = member.id === useSession().member.id
  const name = member.displayName
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={isSelf ? t('ownName', { name }) : name}
      subtitle={member.email ? formatScope(member) : t('accountDeleted')}
      trailing={<RoleBadge role={member.role} />}
      onPress={() => router.push(`/settings/members/${member.id}`)}
    />
  )
}

function NoMembersState({ filter }) {
  const { t } = useTranslation('members')
  return (
    <EmptyState
      icon="people-outline"
      title={t('emptyTitle', { context: filter })}
      message={t('emptyMessage', { context: filter })}
    />
  )
}
