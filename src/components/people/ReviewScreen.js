import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useRecordsToReview } from '@/src/api/attendance'
import { useAllMembers } from '@/src/api/members'
import { combineQueries } from '@/src/api/queries'
import { AttendanceRow } from '@/src/components/attendance/AttendanceRow'
import { AttendanceSheet } from '@/src/components/attendance/AttendanceSheet'
import { EmptyState, Header, PagedList, Screen } from '@/src/components/common'
import { findById } from '@/src/utils/records'

/** The flagged shifts of every supervised member that are neither reviewed nor paid. */
export function ReviewScreen() {
  const { t } = useTranslation('people', { keyPrefix: 'review' })
  const { posId } = useLocalSearchParams()
  const query = combineQueries([useRecordsToReview({ posId }), useAllMembers({})])
  const [records, members] = query.data ?? [[], []]
  const [selectedRecord, setSelectedRecord] = useState(null)

  const emptyState = (
    <EmptyState
      icon="checkmark-done-outline"
      tone="success"
      title={t('emptyTitle')}
      message={t('emptyMessage')}
    />
  )
  return (
    <Screen header={<Header title={t('title')} subtitle={t('subtitle')} />}>
      <PagedList
        query={query}
        items={records}
        emptyState={emptyState}
        renderRow={(record) => (
          <AttendanceRow
            record={record}
            memberName={findById(members, record.memberId)?.displayName}
            onPress={() => setSelectedRecord(record)}
          />
        )}
      />
      {selectedRecord && (
        <AttendanceSheet
          record={selectedRecord}
          member={findById(members, selectedRecord.memberId) ?? { id: selectedRecord.memberId }}
          onClose={() => setSelectedRecord(null)}
        />
      )}
    </Screen>
  )
}
