import { useTranslation } from 'react-i18next'
import { useFeedback } from '@/src/context/FeedbackContext'
import { goBack } from '@/src/utils/navigation'

/**
 * Deletes and reactivates a record that the server deactivates instead when it has documents.
 * `deletion` and `update` are its mutations, and `namespace` holds its `removal` texts.
 */
export function useRecordRemoval({ namespace, name, deletion, update }) {
  const { t } = useTranslation(namespace)
  const { requestConfirmation, showError, showSuccess } = useFeedback()

  function reportOutcome({ outcome }) {
    showSuccess(t(`removal.${outcome}`, { name }))
    if (outcome === 'deleted') goBack()
  }

  async function deleteRecord() {
    const isConfirmed = await requestConfirmation({
      title: t('removal.title', { name }),
      message: t('removal.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    })
    if (isConfirmed) deletion.mutateAsync().then(reportOutcome, showError)
  }

  function reactivateRecord() {
    const reportSuccess = () => showSuccess(t('removal.reactivated', { name }))
    update.mutateAsync({ active: true }).then(reportSuccess, showError)
  }

  return {
    /** For a `MenuSheet`. */
    deleteAction: {
      icon: 'trash-outline',
      tone: 'danger',
      title: t('common:delete'),
      onPress: deleteRecord,
    },
    /** The `Banner` props for an inactive record. */
    inactiveBanner: {
      tone: 'warning',
      title: t('common:inactive'),
      message: t('removal.inactiveMessage'),
      action: { label: t('removal.reactivate'), onPress: reactivateRecord },
    },
  }
}
