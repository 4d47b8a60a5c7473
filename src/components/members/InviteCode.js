import { useTranslation } from 'react-i18next'
import { IntroCard } from '@/src/components/account/IntroCard'
import { Banner, Button, Column, DetailRow, Text } from '@/src/components/common'
import { radius, spacing } from '@/src/config/theme'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useServices } from '@/src/context/ServicesContext'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { createStylesHook } from '@/src/hooks/useTheme'
import { useScopeFormatter } from './useScopeFormatter'

/** @param {{ invite: import('@/src/api/types').Schemas['IssuedInvite'] }} props */
export function InviteCode({ invite }) {
  const { t } = useTranslation('members')
  const styles = useStyles()
  const { code, email, isMailQueued } = invite
  return (
    <>
      <IntroCard icon="ticket-outline" title={t('code.title')} message={t('code.message')}>
        <Column style={styles.frame}>
          <Text selectable variant="kpi" color="primary" align="center" style={styles.code}>
            {code}
          </Text>
        </Column>
        <InviteDetails invite={invite} />
      </IntroCard>
      {email && (
        <Banner
          tone={isMailQueued ? 'success' : 'warning'}
          message={t(isMailQueued ? 'code.mailQueued' : 'code.mailUnavailable', { email })}
        />
      )}
    </>
  )
}

export function InviteDetails({ invite }) {
  const { t } = useTranslation('members')
  const { formatDateTime } = useFormat()
  const formatScope = useScopeFormatter()
  return (
    <Column gap="sm">
      <DetailRow label={t('role')} value={t(`codes:${invite.role}`)} />
      <DetailRow label={t('stores')} value={formatScope(invite)} />
      <DetailRow label={t('code.validUntil')} value={formatDateTime(invite.expiresAt)} />
    </Column>
  )
}

export function ShareInviteButton({ invite: { code, expiresAt } }) {
  const { t } = useTranslation('members')
  const { sharing } = useServices()
  const { showError } = useFeedback()
  const businessName = useSession().business.name
  const expiry = useFormat().formatDateTime(expiresAt)
  const message = t('code.shareMessage', { businessName, code, expiry })
  const shareCode = () =>
    sharing.shareText(message).catch(() => showError({ code: 'code_unshared' }))
  return <Button icon="share-outline" label={t('code.share')} onPress={shareCode} />
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 20,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.primaryMuted,
    backgroundColor: colors.primarySoft,
  },
  code: { fontSize: 22, lineHeight: 28, letterSpacing: 0.5 },
}))
