import { router, useNavigation } from 'expo-router'
import { useServices } from '@/src/context/ServicesContext'
import { useSession } from '@/src/context/SessionContext'
import { calculateChange } from './receipt/receiptRows'
import { useCartActions } from './state/useCart'

export function openReceipt(id) {
  router.navigate({ pathname: '/sale/receipt', params: { id } })
}

/** Returns a function that goes back to the Sell screen on which the sale started. */
export function useReturnToSell() {
  const navigation = useNavigation()
  const hasSellTab = useSession().member.role === 'agent'
  return function returnToSell() {
    const isInStack = navigation.getState().routes.some((route) => route.name === 'sale/index')
    router.dismissTo(hasSellTab && !isInStack ? '/sell' : '/sale')
  }
}

/** Returns a function that empties the cart for a posted sale, and shows any change due. */
export function useCompleteSale() {
  const { haptics } = useServices()
  const { clearCart } = useCartActions()
  return function completeSale(document) {
    haptics.signalSuccess()
    clearCart(document.id)
    if (calculateChange(document.tenders).gt(0)) openReceipt(document.id)
  }
}
