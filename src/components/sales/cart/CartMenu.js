import { useTranslation } from 'react-i18next'
import { MenuSheet } from '@/src/components/common'
import { useDraftDeletion } from '@/src/components/documents/useDraftDeletion'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useSession } from '@/src/context/SessionContext'
import { useCartActions } from '../state/useCart'
import { useReturnToSell } from '../useSaleNavigation'
import { useFieldRows } from './useFieldRows'

export function CartMenu({ sale: { cart }, onOpenSheet, onClose }) {
  const { t } = useTranslation('sales')
  const { can } = useSession()
  const { requestConfirmation } = useFeedback()
  const { clearCart } = useCartActions()
  const deleteDraft = useDraftDeletion()
  const returnToSell = useReturnToSell()
  const rows = useFieldRows(cart)

  const confirmClearing = () =>
    requestConfirmation({
      title: t('cart.clearTitle'),
      message: t('cart.clearMessage'),
      confirmLabel: t('cart.clear'),
      isDestructive: true,
    })

  async function discardSale() {
    const isConfirmed = await (cart.isSaved ? deleteDraft(cart.id) : confirmClearing())
    if (!isConfirmed) return
    returnToSell()
    clearCart()
  }

  const defineAction = (name) => ({ ...rows[name], onPress: () => onOpenSheet(name) })
  const actions = [
    defineAction('location'),
    can('manage') && defineAction('agentId'),
    defineAction('date'),
    cart.id && {
      icon: 'trash-outline',
      tone: 'danger',
      title: t(cart.isSaved ? 'documents:deleteDraft.action' : 'cart.clear'),
      onPress: discardSale,
    },
  ]
  return <MenuSheet title={t('cart.menu')} actions={actions} onClose={onClose} />
}
