import { Big } from 'big.js'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useSession } from '@/src/context/SessionContext'
import { goBack } from '@/src/utils/navigation'
import { findById } from '@/src/utils/records'
import { buildDraftRoute, buildDuplicateRoute, buildEditorRoute } from '../documentRoutes'
import { isReturnType, RETURN_TYPES_BY_ORIGINAL } from '../documentTypes'
import { useDraftDeletion } from '../useDraftDeletion'

function defineLink(title, icon, route) {
  return { title, icon, onPress: () => router.push(route) }
}

/** What the member may do with `document`, as `MenuSheet` actions with the main one first. */
export function useDocumentActions(document, { onPost, onCancel }) {
  const { t } = useTranslation('documents')
  const { can, posUnits } = useSession()
  const { showError } = useFeedback()
  const { id, type, status, posId, lines, returns } = document
  const deleteDraft = useDraftDeletion()
  // The POS that received a transfer may only read it.
  if (!findById(posUnits, posId)) return []

  if (status === 'draft') {
    return [
      // A sale is posted from its payment screen.
      type !== 'sale' &&
        onPost && { title: t('actions.post'), icon: 'checkmark-outline', onPress: onPost },
      defineLink(t('actions.edit', { context: type }), 'create-outline', buildDraftRoute(document)),
      {
        title: t('deleteDraft.action'),
        icon: 'trash-outline',
        tone: 'danger',
        onPress: async () => (await deleteDraft(id)) && goBack(),
      },
    ].filter(Boolean)
  }

  const isPosted = status === 'posted'
  const returnType = RETURN_TYPES_BY_ORIGINAL[type]
  const isReturnable =
    isPosted && returnType && lines.some((line) => Big(line.quantity).gt(line.returnedQuantity))
  const returnRoute = buildEditorRoute({ type: returnType, originalId: id })
  const showReturnError = () => showError({ code: 'document_has_returns', details: returns[0] })
  const cancelAction = {
    title: t('cancellation.action', { type: t(`codes:${type}`).toLowerCase() }),
    icon: 'close-circle-outline',
    tone: 'danger',
    onPress: returns.length > 0 ? showReturnError : onCancel,
  }
  return [
    isReturnable &&
      can('manage') &&
      defineLink(t('actions.return'), 'arrow-undo-outline', returnRoute),
    !isReturnType(type) &&
      defineLink(t('actions.duplicate'), 'copy-outline', buildDuplicateRoute(document)),
    isPosted && can('manage') && cancelAction,
  ].filter(Boolean)
}
