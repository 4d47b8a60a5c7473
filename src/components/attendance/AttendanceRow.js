import { useTranslation } from 'react-i18next'
import { Avatar, ListRow } from '@/src/components/common'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { i18n } from '@/src/locales/i18n'
import { findById } from '@/src/utils/records'

/** Returns the row's icon and tone, and the label of its badge if it has one. */
function getStatus({ isUnsynced, flags, clockOut, correctionReason }) {
  if (isUnsynced) {
    return { icon: 'cloud-upload-outline', tone: 'warning', label: i18n.t('attendance:unsynced') }
  }
  if (flags.length > 0 && !correctionReason) {
    return { icon: 'flag-outline', tone: 'warning', label: i18n.t(`codes:${flags[0]}`) }
  }
  if (!clockOut) return { icon: 'play-outline', tone: 'success', label: i18n.t('attendance:open') }
  const label = correctionReason && i18n.t('attendance:reviewed')
  return { icon: 'time-outline', tone: 'primary', label }
}

/** `memberName` is for a list that mixes several members' records. */
export function AttendanceRow({ record, memberName, onPress }) {
  const { t } = useTranslation('attendance')
  const { posUnits } = useSession()
  const { formatDay, formatTime, formatValue } = useFormat()
  const { icon, tone, label } = getStatus(record)
  const day = formatDay(record.date)
  const start = formatTime(record.clockIn)
  const times = record.clockOut
    ? t('timeRange', { start, end: formatTime(record.clockOut) })
    : t('since', { time: start })
  const details = memberName ? [day, times] : [times, findById(posUnits, record.posId)?.name]

  return (
    <ListRow
      icon={icon}
      tone={tone}
      leading={memberName ? <Avatar name={memberName} /> : undefined}
      title={memberName ?? day}
      subtitle={details.filter(Boolean).join(' · ')}
      value={record.hours && formatValue(record.hours, 'hours')}
      badge={label && { label, tone }}
      onPress={onPress}
    />
  )
}
