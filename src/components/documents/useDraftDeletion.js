import { useTranslation } from 'react-i18next'
import { useDiscardDraft } from '@/src/api/drafts'
import { useFeedback } from '@/src/context/FeedbackContext'

/** Returns a function that asks, deletes the draft with `id`, and resolves to whether it did. */
export function useDraftDeletion(id) {
  const { t } = useTranslation('documents', { keyPrefix: 'deleteDraft' })
  const { requestConfirmation, showError, showSuccess } = useFeedback()
  const discardDraft = useDiscardDraft()

  return async function deleteDraft() {
    const isConfirmed = await requestConfirmation({
      title: t('title'),
      message: t('message'),
      confirmLabel: t('action'),
      cancelLabel: t('cancel'),
      isDestructive: true,
    })
    if (!isConfirmed) return false
    try {
      await discardDraft.mutateAsync(id)
    } catch (error) {
      showError(error)
      return false
    }
    showSuccess(t('done'))
    return true
  }
}
