import { useQueryClient } from '@tanstack/react-query'
import { router, useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useState } from 'react'
import { usePostDraft } from '@/src/api/drafts'
import { useReachabilityCheck } from '@/src/api/health'
import { invalidateEntities } from '@/src/api/queries'
import { cacheShortages } from '@/src/api/stock'
import { useServices } from '@/src/context/ServicesContext'
import { useMemberStorage } from '@/src/hooks/useMemberStorage'
import { updateSyncState } from '@/src/offline/draftSync'
import { convertSaleToDraft } from '../state/cartDrafts'
import { useCartActions } from '../state/useCart'
import { useCompleteSale, useReturnToSell } from '../useSaleNavigation'

const BACK_ACTION_TYPES = ['GO_BACK', 'POP']

/** The cart must not be edited while its post is in flight. */
function useBlockBackNavigation(isBlocked) {
  const navigation = useNavigation()
  usePreventRemove(isBlocked, ({ data: { action } }) => {
    if (!BACK_ACTION_TYPES.includes(action.type)) navigation.dispatch(action)
  })
}

/**
 * `postSale` posts the cart and opens the screen for the outcome. `submittedSale` is
 * set from then on, unless the phone is offline: the sale is then in the outbox and `isQueued`.
 */
export function usePostSale() {
  const queryClient = useQueryClient()
  const storage = useMemberStorage()
  const { haptics } = useServices()
  const { recordPostState } = useCartActions()
  const postDraft = usePostDraft()
  const isServerReachable = useReachabilityCheck()
  const returnToSell = useReturnToSell()
  const completeSale = useCompleteSale()
  const [submittedSale, setSubmittedSale] = useState(null)
  useBlockBackNavigation(postDraft.isPending)

  function handleSuccess(document) {
    returnToSell()
    completeSale(document)
  }

  function showRefusal({ code, details = {} }) {
    cacheShortages(queryClient, details.shortages ?? [])
    // The refusal may come from a change to the catalog or the session that the phone has missed.
    invalidateEntities(queryClient, ['product', 'business'])
    recordPostState({ isPostUnconfirmed: false, refusal: { code, details } })
    router.dismissTo('/sale/cart')
  }

  function handleError(error) {
    // The session has ended. The sale stays unconfirmed, and is checked after the next sign-in.
    if (error.status === 401) return
    haptics.signalError()
    if (error.code === 'outcome_unknown') {
      returnToSell()
    } else if (error.code === 'posting_offline') {
      recordPostState({ isPostUnconfirmed: false })
      setSubmittedSale(null)
    } else {
      showRefusal(error)
    }
  }

  function postSale(sale, tenders, paymentMethod) {
    const { posId, warehouseId } = sale.cart
    setSubmittedSale(sale)
    updateSyncState(storage, sale.cart.id, { paymentMethod })
    recordPostState({
      posId,
      warehouseId,
      tenders,
      paymentMethod,
      isSaved: true,
      isPostUnconfirmed: true,
    })
    const draft = convertSaleToDraft({ ...sale, cart: { ...sale.cart, tenders } })
    postDraft.mutate(
      { draft, expectedTotal: sale.total, isServerReachable: isServerReachable() },
      { onSuccess: handleSuccess, onError: handleError },
    )
  }

  return { postSale, submittedSale, isQueued: postDraft.error?.code === 'posting_offline' }
}
