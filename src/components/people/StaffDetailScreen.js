import { router, useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useRecordsToReview } from '@/src/api/attendance'
import { useMember } from '@/src/api/members'
import { MemberHistory } from '@/src/components/attendance/MemberHistory'
import { useMemberRecords } from '@/src/components/attendance/useMemberRecords'
import { WeekCard } from '@/src/components/attendance/WeekCard'
import {
  Button,
  Header,
  HeaderAction,
  ListCard,
  ListRow,
  PendingScreen,
  Row,
  Screen,
} from '@/src/components/common'
import { BalanceCard } from '@/src/components/pay/BalanceCard'
import { PayTermsSheet } from '@/src/components/pay/PayTermsSheet'
import { canSupervise } from '@/src/config/permissions'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { PresenceAvatar } from './PresenceAvatar'
import { ReviewSection } from './ReviewSection'

export function StaffDetailScreen() {
  const { t } = useTranslation('people')
  const { id } = useLocalSearchParams()
  const { can, member: viewer } = useSession()
  const query = useMember(id)
  const reviewRecords = useRecordsToReview({ memberId: id }).data ?? []
  const { records } = useMemberRecords(id)
  const termsSheet = useDisclosure()
  const member = query.data
  if (!member) return <PendingScreen title={t('detail.title')} query={query} />

  const accessAction = can('administer') && (
    <HeaderAction
      icon="create-outline"
      label={t('detail.editAccess')}
      onPress={() => router.push(`/settings/members/${id}`)}
    />
  )
  return (
    <Screen
      header={<Header title={member.displayName} subtitle={member.email} actions={accessAction} />}
    >
      <MemberHistory member={member}>
        <ProfileCard member={member} openRecord={records.find((record) => !record.clockOut)} />
        <BalanceCard
          member={member}
          actions={canSupervise(viewer, member) && <PayActions member={member} />}
          onEditTerms={can('administer') ? termsSheet.open : undefined}
        />
        <ReviewSection title={t('review.title')} member={member} records={reviewRecords} />
        {records.length > 0 && <WeekCard memberId={id} />}
      </MemberHistory>
      {termsSheet.isOpen && <PayTermsSheet member={member} onClose={termsSheet.close} />}
    </Screen>
  )
}

function ProfileCard({ member, openRecord }) {
  const { t } = useTranslation('people')
  const { posUnits } = useSession()
  const { formatTime } = useFormat()
  const posNames = posUnits.filter((pos) => member.posIds.includes(pos.id)).map((pos) => pos.name)

  function getBadge() {
    if (!member.active) return { label: t('common:inactive'), tone: 'danger' }
    if (!openRecord) return { label: t('list.sections.off'), tone: 'neutral' }
    return { label: t('detail.inSince', { time: formatTime(openRecord.clockIn) }), tone: 'success' }
  }

  return (
    <ListCard>
      <ListRow
        leading={<PresenceAvatar name={member.displayName} isClockedIn={Boolean(openRecord)} />}
        title={t(`codes:${member.role}`)}
        subtitle={member.role === 'admin' ? t('common:allStores') : posNames.join(', ')}
        badge={getBadge()}
      />
      {(member.trackLocation || member.role === 'agent') && (
        <ListRow
          icon="map-outline"
          tone="info"
          title={t('detail.routes')}
          subtitle={t(member.trackLocation ? 'detail.routesHint' : 'detail.trackingOff')}
          onPress={() => router.push(`/staff/route?memberId=${member.id}`)}
        />
      )}
    </ListCard>
  )
}

function PayActions({ member }) {
  const { t } = useTranslation('people')
  return (
    <Row gap="sm" align="stretch">
      <Button
        label={t('pay.title')}
        variant="secondary"
        isFlexible
        onPress={() => router.push(`/staff/pay?memberId=${member.id}`)}
      />
      {Number(member.balance) > 0 && (
        <Button
          label={t('settlement.title')}
          isFlexible
          onPress={() => router.push(`/staff/settle?memberId=${member.id}`)}
        />
      )}
    </Row>
  )
}
