import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAuditEvents } from '@/src/api/auditEvents'
import {
  ChipBar,
  DateRangeFilter,
  EmptyState,
  Header,
  PagedList,
  Row,
  Screen,
} from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { useDateRange } from '@/src/hooks/useDateRange'
import { AUDIT_ENTITIES } from './auditEntities'
import { AuditEventRow } from './AuditEventRow'
import { AuditEventSheet } from './AuditEventSheet'
import { MemberFilter } from './MemberFilter'

export function AuditLogScreen() {
  const { t } = useTranslation('audit')
  const { formatDay, toLocalTime } = useFormat()
  const range = useDateRange('auditPeriod', 'last30Days')
  const [entity, setEntity] = useState()
  const [memberId, setMemberId] = useState()
  const [selectedEvent, setSelectedEvent] = useState(null)
  const query = { from: range.from, to: range.to, entity, memberId }
  const events = useAuditEvents(query)
  const entityOptions = [
    { value: undefined, label: t('common:all') },
    ...Object.keys(AUDIT_ENTITIES).map((value) => ({ value, label: t(`entities.${value}`) })),
  ]

  function clearFilters() {
    setEntity(undefined)
    setMemberId(undefined)
  }

  const header = (
    <Header title={t('finance:links.audit.title')}>
      <Row gap="sm" isWrapping>
        <DateRangeFilter range={range} />
        <MemberFilter memberId={memberId} onSelect={setMemberId} />
      </Row>
    </Header>
  )
  const clearAction = {
    label: t('common:clearFilters'),
    variant: 'secondary',
    onPress: clearFilters,
  }
  return (
    <Screen header={header}>
      <ChipBar options={entityOptions} value={entity} onChange={setEntity} />
      <PagedList
        // The key resets the scroll position when a filter changes.
        key={JSON.stringify(query)}
        query={events}
        getSectionTitle={(event) => formatDay(toLocalTime(event.createdAt).date)}
        renderRow={(event) => (
          <AuditEventRow event={event} onPress={() => setSelectedEvent(event)} />
        )}
        emptyState={
          <EmptyState
            icon="time-outline"
            tone="accent"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={entity || memberId ? clearAction : undefined}
          />
        }
      />
      {selectedEvent && (
        <AuditEventSheet event={selectedEvent} onClose={() => setSelectedEvent(null)} />
      )}
    </Screen>
  )
}
