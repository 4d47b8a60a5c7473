import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { ListRow } from '@/src/components/common'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { findById } from '@/src/utils/records'
import { PresenceAvatar } from './PresenceAvatar'

/** `row` is a result of `buildStaffRows`. */
export function StaffRow({ row }) {
  const { t } = useTranslation('people')
  const { posUnits } = useSession()
  const { formatMoney, formatTime } = useFormat()
  const { openRecord, reviewCount } = row
  const posIds = openRecord ? [openRecord.posId] : row.posIds
  const posNames = posIds.map((id) => findById(posUnits, id)?.name).filter(Boolean)
  const posLabel =
    posNames.length > 1 ? t('list.posCount', { count: posNames.length }) : posNames[0]

  return (
    <ListRow
      leading={<PresenceAvatar name={row.displayName} isClockedIn={Boolean(openRecord)} />}
      title={row.displayName}
      subtitle={[t(`codes:${row.role}`), posLabel].filter(Boolean).join(' · ')}
      value={Number(row.balance) !== 0 && formatMoney(row.balance)}
      caption={openRecord && t('attendance:since', { time: formatTime(openRecord.clockIn) })}
      badge={reviewCount > 0 && { label: t('list.reviewCount', { reviewCount }), tone: 'warning' }}
      onPress={() => router.push(`/staff/${row.id}`)}
    />
  )
}
