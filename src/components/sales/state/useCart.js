import { useMemo, useSyncExternalStore } from 'react'
import { useServices } from '@/src/context/ServicesContext'
import { useMemberStorage } from '@/src/hooks/useMemberStorage'
import { useWorkingPos } from '@/src/hooks/useWorkingPos'
import { EMPTY_CART, isCartBlank, upsertLine } from './cart'

const CART_KEY = 'cart'

const readStoredCart = (storage) => storage.read(CART_KEY) ?? EMPTY_CART

/** Re-renders only when `select(cart)` changes, so `select` must not build a new object. */
export function useCartValue(select) {
  const storage = useMemberStorage()
  return useSyncExternalStore(storage.subscribe, () => select(readStoredCart(storage)))
}

/** Each action writes to the phone before it returns. Calling this does not subscribe to the cart. */
export function useCartActions() {
  const storage = useMemberStorage()
  const { generateId } = useServices()
  const { posId } = useWorkingPos()

  return useMemo(() => {
    const readCart = () => readStoredCart(storage)
    const replaceCart = (cart) => storage.write(CART_KEY, cart)

    // An edit can change the total, so the tenders of an earlier attempt no longer apply.
    function changeCart(changes) {
      const cart = readCart().id ? readCart() : { ...EMPTY_CART, id: generateId(), posId }
      const changedCart = { ...cart, refusal: null, tenders: [], ...changes }
      replaceCart(isCartBlank(changedCart) ? EMPTY_CART : changedCart)
    }

    // A discount must not outlive the last line and pass to the next sale.
    function changeLine(line) {
      const lines = upsertLine(readCart().lines, line)
      changeCart({ lines, ...(lines.length === 0 && { fixedDiscount: null }) })
    }

    return {
      readCart,
      replaceCart,
      changeCart,
      changeLine,
      recordPostState: (fields) => replaceCart({ ...readCart(), refusal: null, ...fields }),
      clearCart: (previousId = null) => replaceCart({ ...EMPTY_CART, previousId }),
    }
  }, [generateId, posId, storage])
}
