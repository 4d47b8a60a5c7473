import { router, useNavigation } from 'expo-router'
import { useDeferredValue, useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDocument } from '@/src/api/documents'
import { useQueueDraft } from '@/src/api/drafts'
import { Button, QueryFallback } from '@/src/components/common'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useOutbox } from '@/src/context/OutboxContext'
import { useServices } from '@/src/context/ServicesContext'
import { useMemberStorage } from '@/src/hooks/useMemberStorage'
import { readSyncState } from '@/src/offline/draftSync'
import { EMPTY_CART } from '../state/cart'
import {
  convertSaleToDraft,
  convertDocumentToCart,
  convertDraftToCart,
  duplicateCart,
} from '../state/cartDrafts'
import { useCartActions } from '../state/useCart'
import { useSale } from '../state/useSale'

/** Returns the requested cart when the phone has it, which needs no connection. */
function findLocalCart({ draftId, contactId }, { cart, outbox, generateId }) {
  if (contactId) {
    const newCart = { ...EMPTY_CART, id: generateId(), posId: cart.posId, contactId }
    return contactId === cart.contactId ? cart : newCart
  }
  if (draftId === cart.id) return cart
  const queuedItem = outbox.findItem(draftId)
  return queuedItem && convertDraftToCart(queuedItem.payload)
}

/**
 * Fills the cart from one of the route's parameters, and then clears them. A sale that was in
 * progress is saved as a draft first.
 */
export function SaleLoader({ draftId, duplicateId, contactId }) {
  const { t } = useTranslation('sales')
  const navigation = useNavigation()
  const outbox = useOutbox()
  const storage = useMemberStorage()
  const { generateId } = useServices()
  const { showSuccess } = useFeedback()
  const queueDraft = useQueueDraft()
  const { cart, total } = useSale()
  const { replaceCart } = useCartActions()
  const [localCart] = useState(() =>
    findLocalCart({ draftId, contactId }, { cart, outbox, generateId }),
  )
  // A cached copy may be older than this phone's last save, and would overwrite it.
  const query = useDocument(localCart ? undefined : (draftId ?? duplicateId), { staleTime: 0 })
  const isLoaded = Boolean(localCart) || (query.isFetchedAfterMount && query.isSuccess)

  const clearParams = () =>
    navigation.setParams({ draftId: undefined, duplicateId: undefined, contactId: undefined })

  function buildRemoteCart() {
    const savedCart = convertDocumentToCart(query.data)
    return draftId ? savedCart : duplicateCart(savedCart, generateId())
  }

  const openSale = useEffectEvent(() => {
    clearParams()
    if (!localCart && (query.data.type !== 'sale' || (draftId && query.data.status !== 'draft'))) {
      router.push(`/documents/${query.data.id}`)
      return
    }
    const loadedCart = localCart ?? buildRemoteCart()
    if (cart.lines.length > 0 && cart.id !== loadedCart.id) {
      queueDraft(convertSaleToDraft({ cart, total }))
      showSuccess(t('drafts.previousSaved'))
    }
    const { paymentMethod = loadedCart.paymentMethod } = readSyncState(storage, loadedCart.id)
    replaceCart({ ...loadedCart, paymentMethod })
    if (!contactId) router.push('/sale/cart')
  })
  // After a deep link the navigator mounts with this screen, and ignores `setParams` until it has.
  const isReady = useDeferredValue(isLoaded, false)
  useEffect(() => {
    if (isReady) openSale()
  }, [isReady])

  return (
    <>
      <QueryFallback query={query} />
      {(query.isError || query.isPaused) && (
        <Button variant="link" label={t('drafts.backToProducts')} onPress={clearParams} />
      )}
    </>
  )
}
