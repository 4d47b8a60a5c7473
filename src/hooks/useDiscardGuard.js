import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useTranslation } from 'react-i18next'
import { useFeedback } from '@/src/context/FeedbackContext'

/** Returns a function that asks whether to discard unsaved changes, and resolves to the answer. */
export function useDiscardConfirmation() {
  const { t } = useTranslation()
  const { requestConfirmation } = useFeedback()
  return () =>
    requestConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    })
}

/** Asks before the screen is left while `hasChanges` is true. */
export function useDiscardGuard(hasChanges) {
  const navigation = useNavigation()
  const confirmDiscard = useDiscardConfirmation()
  usePreventRemove(hasChanges, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action)
  })
}
