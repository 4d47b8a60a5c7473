import { useQueryClient } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useCompensationEntries } from '@/src/api/compensation'
import { invalidateEntities } from '@/src/api/queries'
import { EmptyState, PagedList, SegmentedControl } from '@/src/components/common'
import { CompensationRow } from '@/src/components/pay/CompensationRow'
import { CompensationSheet } from '@/src/components/pay/CompensationSheet'
import { useSession } from '@/src/context/SessionContext'
import { formatMonthAndYear } from '@/src/utils/dateFormat'
import { findById } from '@/src/utils/records'
import { AttendanceRow } from './AttendanceRow'
import { AttendanceSheet } from './AttendanceSheet'
import { useMemberRecords } from './useMemberRecords'

const EMPTY_ICONS_BY_TAB = { shifts: 'time-outline', pay: 'wallet-outline' }

/** A member's shifts or pay entries, in a list that scrolls together with `children` above it. */
export function MemberHistory({ member, children }) {
  const { t } = useTranslation('attendance', { keyPrefix: 'history' })
  const queryClient = useQueryClient()
  const isOwn = member.id === useSession().member.id
  const [tab, setTab] = useState('shifts')
  const [selectedId, setSelectedId] = useState(null)
  const isPayTab = tab === 'pay'
  const { query: recordsQuery, records } = useMemberRecords(member.id)
  const entriesQuery = useCompensationEntries(member.id, { isPersisted: isOwn })
  const items = isPayTab ? (entriesQuery.data ?? []) : records
  const selectedItem = findById(items, selectedId)
  const sheetProps = { member, onClose: () => setSelectedId(null) }

  const renderRow = (item) =>
    isPayTab ? (
      <CompensationRow entry={item} onPress={() => setSelectedId(item.id)} />
    ) : (
      <AttendanceRow record={item} onPress={() => setSelectedId(item.id)} />
    )
  const tabs = Object.keys(EMPTY_ICONS_BY_TAB).map((value) => ({ value, label: t(`${value}.tab`) }))
  const header = (
    <>
      {children}
      <SegmentedControl options={tabs} value={tab} onChange={setTab} />
    </>
  )
  const emptyState = (
    <EmptyState
      icon={EMPTY_ICONS_BY_TAB[tab]}
      title={t(`${tab}.emptyTitle`)}
      message={t(`${tab}.emptyMessage`)}
    />
  )
  return (
    <>
      <PagedList
        query={isPayTab ? entriesQuery : recordsQuery}
        items={items}
        header={header}
        emptyState={emptyState}
        getSectionTitle={(item) => formatMonthAndYear(item.date)}
        renderRow={renderRow}
        onRefresh={() => invalidateEntities(queryClient, ['attendance', 'compensation'])}
      />
      {selectedItem && isPayTab && <CompensationSheet entry={selectedItem} {...sheetProps} />}
      {selectedItem && !isPayTab && <AttendanceSheet record={selectedItem} {...sheetProps} />}
    </>
  )
}
