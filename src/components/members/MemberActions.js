import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useUpdateMember } from '@/src/api/members'
import { Button, ListCard, ListRow } from '@/src/components/common'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useSession } from '@/src/context/SessionContext'

/** The link to the member's hours and pay, and the button that changes their active status. */
export function MemberActions({ member }) {
  const { t } = useTranslation('members')
  const isSelf = member.id === useSession().member.id
  return (
    <>
      <ListCard>
        <ListRow
          icon="wallet-outline"
          tone="success"
          title={t('editor.pay')}
          subtitle={t('editor.payHint')}
          onPress={() => router.push(`/staff/${member.id}`)}
        />
      </ListCard>
      {member.email && !isSelf && <StatusButton member={member} />}
    </>
  )
}

function StatusButton({ member: { id, active, displayName: name } }) {
  const { t } = useTranslation('members')
  const { requestConfirmation, showError, showSuccess } = useFeedback()
  const updateMember = useUpdateMember(id)
  const action = active ? 'status.deactivation' : 'status.reactivation'

  async function toggleStatus() {
    const isConfirmed = await requestConfirmation({
      title: t(`${action}.title`, { name }),
      message: t(`${action}.message`),
      confirmLabel: t(`${action}.confirmLabel`),
      isDestructive: active,
    })
    if (!isConfirmed) return
    await updateMember
      .mutateAsync({ active: !active })
      .then(() => showSuccess(t(`${action}.done`, { name })), showError)
  }

  return (
    <Button
      variant={active ? 'danger' : 'primary'}
      label={t(`${action}.label`)}
      isLoading={updateMember.isPending}
      onPress={toggleStatus}
    />
  )
}
