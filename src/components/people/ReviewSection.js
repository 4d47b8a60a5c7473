import { useState } from 'react'
import { AttendanceRow } from '@/src/components/attendance/AttendanceRow'
import { AttendanceSheet } from '@/src/components/attendance/AttendanceSheet'
import { ListCard, Section } from '@/src/components/common'

/** One member's flagged `records`. It renders nothing when there are none. */
export function ReviewSection({ title, member, records }) {
  const [selectedRecord, setSelectedRecord] = useState(null)
  if (records.length === 0) return null

  return (
    <Section title={title} detail={String(records.length)}>
      <ListCard>
        {records.map((record) => (
          <AttendanceRow
            key={record.id}
            record={record}
            onPress={() => setSelectedRecord(record)}
          />
        ))}
      </ListCard>
      {selectedRecord && (
        <AttendanceSheet
          record={selectedRecord}
          member={member}
          onClose={() => setSelectedRecord(null)}
        />
      )}
    </Section>
  )
}
