import { useTranslation } from 'react-i18next'
import { useDiscardDraft } from '@/src/api/drafts'
import { useFeedback } from '@/src/context/FeedbackContext'

/** Returns a function that asks before it deletes a draft, and resolves to the answer. */
export function useDeleteSaleDraft() {
  const { t } = useTranslation('sales')
  const { requestConfirmation, showSuccess, showError } = useFeedback()
  const discardDraft = useDiscardDraft()

  return async function deleteSaleDraft(id) {
    const isConfirmed = await requestConfirmation({
      title: t('drafts.deleteTitle'),
      message: t('drafts.deleteMessage'),
      confirmLabel: t('drafts.delete'),
      isDestructive: true,
    })
    if (isConfirmed) {
      discardDraft.mutateAsync(id).then(() => showSuccess(t('drafts.deleted')), showError)
    }
    return isConfirmed
  }
}
