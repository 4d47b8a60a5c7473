import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Avatar, ListRow } from '@/src/components/common'
import { radius } from '@/src/config/theme'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { createStylesHook } from '@/src/hooks/useTheme'
import { findById } from '@/src/utils/records'

export function PresenceAvatar({ name, isClockedIn, size }) {
  const styles = useStyles()
  return (
    <View>
      <Avatar name={name} size={size} />
      {isClockedIn && <View style={styles.dot} />}
    </View>
  )
}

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

const useStyles = createStylesHook((colors) => ({
  dot: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    width: 14,
    height: 14,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.success,
  },
}))
