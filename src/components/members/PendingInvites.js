import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useRenewInvite, useRevokeInvite } from '@/src/api/invites'
import {
  Button,
  Card,
  ListCard,
  ListRow,
  loadNextPage,
  RefreshErrorBanner,
  Section,
  Sheet,
  Text,
} from '@/src/components/common'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useFormat } from '@/src/context/SessionContext'
import { InviteCode, InviteDetails, ShareInviteButton } from './InviteCode'
import { RoleBadge } from './RoleBadge'
import { useScopeFormatter } from './useScopeFormatter'

/** `query` is the result of `useInvites`. */
export function PendingInvites({ query }) {
  const { t } = useTranslation('members')
  const [openInvite, setOpenInvite] = useState(null)
  return (
    <Section title={t('pending.title')}>
      {query.isError && <RefreshErrorBanner query={query} />}
      {query.data?.length > 0 && (
        <ListCard>
          {query.data.map((invite) => (
            <InviteRow key={invite.id} invite={invite} onPress={() => setOpenInvite(invite)} />
          ))}
        </ListCard>
      )}
      {query.hasNextPage && (
        <Button
          variant="link"
          label={t('pending.showMore')}
          isLoading={query.isFetchingNextPage}
          onPress={() => loadNextPage(query)}
        />
      )}
      {openInvite && <InviteSheet invite={openInvite} onClose={() => setOpenInvite(null)} />}
    </Section>
  )
}

function InviteRow({ invite, onPress }) {
  const { t } = useTranslation('members')
  const { formatDate, toLocalTime } = useFormat()
  const formatScope = useScopeFormatter()
  const date = formatDate(toLocalTime(invite.expiresAt).date)
  return (
    <ListRow
      icon={invite.email ? 'mail-outline' : 'ticket-outline'}
      tone="neutral"
      title={invite.email ?? t('pending.sharedCode')}
      subtitle={t('pending.summary', { scope: formatScope(invite), date })}
      trailing={<RoleBadge role={invite.role} />}
      onPress={onPress}
    />
  )
}

function InviteSheet({ invite, onClose }) {
  const { t } = useTranslation('members')
  const { requestConfirmation, showError, showSuccess } = useFeedback()
  const renewInvite = useRenewInvite()
  const revokeInvite = useRevokeInvite()
  const renewedInvite = renewInvite.data
  const title = invite.email ?? t('pending.sharedCode')

  async function confirmRevocation() {
    const confirmation = t('pending.revocation', { returnObjects: true })
    if (!(await requestConfirmation({ ...confirmation, isDestructive: true }))) return
    try {
      await revokeInvite.mutateAsync(invite.id)
      showSuccess(t('pending.revoked'))
      onClose()
    } catch (error) {
      showError(error)
    }
  }

  if (renewedInvite) {
    return (
      <Sheet
        title={title}
        onClose={onClose}
        footer={<ShareInviteButton invite={renewedInvite} />}
        opensShareSheet
      >
        <InviteCode invite={renewedInvite} />
      </Sheet>
    )
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Card>
        <InviteDetails invite={invite} />
      </Card>
      <Text variant="caption" color="textMuted">
        {t('pending.renewalHint')}
      </Text>
      <Button
        icon="refresh"
        label={t('pending.renew')}
        isLoading={renewInvite.isPending}
        onPress={() => renewInvite.mutate(invite.id, { onError: showError })}
      />
      <Button
        variant="danger"
        label={t('pending.revoke')}
        isLoading={revokeInvite.isPending}
        onPress={confirmRevocation}
      />
    </Sheet>
  )
}
