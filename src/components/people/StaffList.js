import { useQueryClient } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useOpenRecords, useRecordsToReview } from '@/src/api/attendance'
import { useAllMembers } from '@/src/api/members'
import { combineQueries, invalidateEntities } from '@/src/api/queries'
import { EmptyState, PagedList } from '@/src/components/common'
import { useSession } from '@/src/context/SessionContext'
import { filterBySearch } from '@/src/utils/search'
import { StaffRow } from './StaffRow'
import { buildStaffRows } from './staffRows'
import { StaffSummary } from './StaffSummary'

function useStaffRows(posId) {
  const query = combineQueries([
    useAllMembers({ posId }),
    useOpenRecords(),
    useRecordsToReview({ posId }),
  ])
  const [members, openRecords, reviewRecords] = query.data ?? []
  const rows = useMemo(
    () => (members ? buildStaffRows({ members, openRecords, reviewRecords }) : []),
    [members, openRecords, reviewRecords],
  )
  return { query, rows }
}

/** The members of one POS, or of all, grouped by who is clocked in. It scrolls by itself. */
export function StaffList({ posId, search = '', emptyState = <NoStaffState /> }) {
  const { t } = useTranslation('people')
  const queryClient = useQueryClient()
  const viewerId = useSession().member.id
  const { query, rows } = useStaffRows(posId)
  const hasOtherMembers = rows.some((row) => row.id !== viewerId)
  const summary = hasOtherMembers && !search && <StaffSummary rows={rows} posId={posId} />

  return (
    <PagedList
      query={query}
      items={filterBySearch(rows, search)}
      header={summary}
      footer={rows.length > 0 && !hasOtherMembers && !search ? <NoStaffState /> : null}
      emptyState={emptyState}
      getSectionTitle={(row) => t(`list.sections.${row.status}`)}
      renderRow={(row) => <StaffRow row={row} />}
      onRefresh={() => invalidateEntities(queryClient, ['member', 'attendance'])}
    />
  )
}

function NoStaffState() {
  const { t } = useTranslation('people', { keyPrefix: 'list' })
  const canInvite = useSession().can('administer')
  return (
    <EmptyState
      icon="people-outline"
      tone="accent"
      title={t('emptyTitle')}
      message={t(canInvite ? 'emptyAdminMessage' : 'emptyMessage')}
      action={canInvite && { label: t('invite'), onPress: () => router.push('/settings/invite') }}
    />
  )
}
