import { Big } from 'big.js'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useSession } from '@/src/context/SessionContext'
import { goBack } from '@/src/utils/navigation'
import { findById } from '@/src/utils/records'
import { getPosBalance, useDocumentContact } from '../balances'
import { buildDraftRoute, buildDuplicateRoute, buildEditorRoute } from '../documentRoutes'
import { isReturnType, RETURN_TYPES_BY_ORIGINAL } from '../documentTypes'
import { useDraftDeletion } from '../useDraftDeletion'

/** Payments settle a balance and not one document, so the balance limits what is still due. */
function calculateDueAmount({ total, tenderTotal, posId }, contact) {
  const unpaidAmount = Big(total).minus(tenderTotal)
  const balance = getPosBalance(contact, posId)
  return balance.lt(unpaidAmount) ? balance : unpaidAmount
}

function defineLink(title, icon, route) {
  return { title, icon, onPress: () => router.push(route) }
}

/** What the member may do with `document`, as `MenuSheet` actions with the main one first. */
export function useDocumentActions(document, { onPost, onCancel }) {
  const { t } = useTranslation('documents')
  const { can, posUnits } = useSession()
  const { id, type, status, posId, contactId, lines } = document
  const contact = useDocumentContact(contactId).data
  const deleteDraft = useDraftDeletion()
  // The POS that received a transfer may only read it.
  if (!findById(posUnits, posId)) return []

  if (status === 'draft') {
    return [
      // A sale is posted from its payment screen.
      type !== 'sale' && { title: t('actions.post'), icon: 'checkmark-outline', onPress: onPost },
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
  const dueAmount = calculateDueAmount(document, contact)
  const isPayable = isPosted && returnType && dueAmount.gt(0)
  const isReturnable =
    isPosted && returnType && lines.some((line) => Big(line.quantity).gt(line.returnedQuantity))
  const paymentRoute = buildEditorRoute({
    type: 'payment',
    contactId,
    posId,
    amount: dueAmount.toFixed(2),
  })
  const returnRoute = buildEditorRoute({ type: returnType, originalId: id })
  const cancelAction = {
    title: t('cancellation.action', { type: t(`codes:${type}`).toLowerCase() }),
    icon: 'close-circle-outline',
    tone: 'danger',
    onPress: onCancel,
  }
  return [
    isPayable && defineLink(t('actions.recordPayment'), 'cash-outline', paymentRoute),
    isReturnable &&
      can('manage') &&
      defineLink(t('actions.return'), 'arrow-undo-outline', returnRoute),
    !isReturnType(type) &&
      defineLink(t('actions.duplicate'), 'copy-outline', buildDuplicateRoute(document)),
    isPosted && can('manage') && cancelAction,
  ].filter(Boolean)
}
