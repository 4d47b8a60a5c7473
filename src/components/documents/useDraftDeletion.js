import { useTranslation } from 'react-i18next'
import { useDiscardDraft } from '@/src/api/drafts'
import { useFeedback } from '@/src/context/FeedbackContext'

/** Returns a function that asks before it deletes the draft with `id`, and resolves to the answer. */
export function useDraftDeletion() {
  const { t } = useTranslation('documents', { keyPrefix: 'deleteDraft' })
  const { requestConfirmation, showError, showSuccess } = useFeedback()
  const discardDraft = useDiscardDraft()

  return async function deleteDraft(id) {
    const isConfirmed = await requestConfirmation({
      title: t('title'),
      message: t('message'),
      confirmLabel: t('action'),
      cancelLabel: t('cancel'),
      isDestructive: true,
    })
    if (isConfirmed) discardDraft.mutateAsync(id).then(() => showSuccess(t('done')), showError)
    return isConfirmed
  }
}
