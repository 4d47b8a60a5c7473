import { useTranslation } from 'react-i18next'
import { INTRO_PICTURE_SIZE, IntroCard } from '@/src/components/account/IntroCard'
import { Avatar, Badge } from '@/src/components/common'
import { RoleBadge } from './RoleBadge'

export function MemberCard({ member, children }) {
  const { t } = useTranslation('members')
  const badges = (
    <>
      <RoleBadge role={member.role} />
      {!member.active && <Badge label={t('common:inactive')} tone="neutral" />}
    </>
  )
  return (
    <IntroCard
      picture={<Avatar name={member.displayName} size={INTRO_PICTURE_SIZE} />}
      title={member.displayName}
      message={member.email ?? t('accountDeleted')}
      badges={badges}
    >
      {children}
    </IntroCard>
  )
}
