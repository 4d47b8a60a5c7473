import { useTranslation } from 'react-i18next'
import { useAuth } from '@/src/context/AuthContext'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useOutbox } from '@/src/context/OutboxContext'

/** Returns a function that signs out. It asks first while the outbox holds unsynced work. */
export function useSignOut() {
  const { t } = useTranslation('sync')
  const { signOut } = useAuth()
  const { requestConfirmation } = useFeedback()
  const outbox = useOutbox()

  const confirmSignOut = (count) =>
    requestConfirmation({
      title: t('signOut.title', { count }),
      message: t('signOut.message', { count }),
      confirmLabel: t('signOut.confirm'),
      cancelLabel: t('signOut.cancel'),
      isDestructive: true,
    })

  return async function requestSignOut() {
    const itemCount = outbox.listItems().length
    if (itemCount === 0 || (await confirmSignOut(itemCount))) signOut()
  }
}
