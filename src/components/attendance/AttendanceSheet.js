import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useCorrectRecord } from '@/src/api/attendance'
import {
  Banner,
  Button,
  Card,
  DetailRow,
  ListCard,
  ListRow,
  Row,
  Sheet,
} from '@/src/components/common'
import { canSupervise } from '@/src/config/permissions'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { findById } from '@/src/utils/records'
import { FlagBanners } from './FlagBanners'

export function AttendanceSheet({ record, member, onClose }) {
  const { t } = useTranslation('attendance', { keyPrefix: 'record' })
  const { member: viewer, posUnits } = useSession()
  const { formatDateTime, formatDay, formatValue } = useFormat()
  const isEditable = canSupervise(viewer, member) && !record.isUnsynced
  const pos = findById(posUnits, record.posId)

  function openScreen(pathname, params) {
    onClose()
    router.push({ pathname, params })
  }

  const footer = (
    <Row gap="sm" align="stretch">
      {record.flags.length > 0 && !record.correctionReason && (
        <ApproveButton recordId={record.id} onApproved={onClose} />
      )}
      <Button
        label={t('correct')}
        isFlexible
        onPress={() => openScreen('/staff/correct', { id: record.id })}
      />
    </Row>
  )
  return (
    <Sheet title={formatDay(record.date)} footer={isEditable && footer} onClose={onClose}>
      <FlagBanners flags={record.flags} />
      {record.correctionReason && (
        <Banner tone="success" title={t('reviewed')} message={record.correctionReason} />
      )}
      <Card gap="sm">
        {member.id !== viewer.id && <DetailRow label={t('member')} value={member.displayName} />}
        {pos && <DetailRow label={t('store')} value={pos.name} />}
        <DetailRow label={t('clockIn')} value={formatDateTime(record.clockIn)} />
        <DetailRow
          label={t('clockOut')}
          value={record.clockOut ? formatDateTime(record.clockOut) : t('stillOpen')}
        />
        {record.hours && (
          <DetailRow label={t('hours')} value={formatValue(record.hours, 'hours')} isTotal />
        )}
      </Card>
      {isEditable && member.trackLocation && (
        <ListCard>
          <ListRow
            icon="map-outline"
            tone="info"
            title={t('route')}
            onPress={() => openScreen('/staff/route', { memberId: member.id, date: record.date })}
          />
        </ListCard>
      )}
    </Sheet>
  )
}

function ApproveButton({ recordId, onApproved }) {
  const { t } = useTranslation('attendance', { keyPrefix: 'record' })
  const { showError, showSuccess } = useFeedback()
  const correctRecord = useCorrectRecord(recordId)

  function confirmApproval() {
    showSuccess(t('approved'))
    onApproved()
  }

  return (
    <Button
      label={t('approve')}
      variant="secondary"
      isFlexible
      isLoading={correctRecord.isPending}
      onPress={() =>
        correctRecord.mutateAsync({ reason: t('approvalReason') }).then(confirmApproval, showError)
      }
    />
  )
}
