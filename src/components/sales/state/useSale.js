import { useMemo } from 'react'
import { useCatalog, useStoredContacts } from '@/src/api/catalog'
import { useStockQuantities } from '@/src/api/stock'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { EMPTY_CATALOG } from '@/src/offline/catalog'
import { findById } from '@/src/utils/records'
import { findLineErrors } from './cartErrors'
import { buildPriceContext, priceCart } from './cartPricing'
import { useCartValue } from './useCart'
import { useSaleLocation } from './useSaleLocation'

/** The second argument of `priceCart`. */
export function usePricingReferences() {
  const catalog = useCatalog().data ?? EMPTY_CATALOG
  const { member, business } = useSession()
  const { pricesIncludeTax } = business
  const today = useFormat().getToday()
  return useMemo(
    () => ({ catalog, member, pricesIncludeTax, today }),
    [catalog, member, pricesIncludeTax, today],
  )
}

/** The cart's price context. It keeps its identity while only the lines change. */
export function usePriceContext() {
  const references = usePricingReferences()
  const posId = useSaleLocation().pos?.id
  const contactId = useCartValue((cart) => cart.contactId)
  const agentId = useCartValue((cart) => cart.agentId)
  const date = useCartValue((cart) => cart.date)
  return useMemo(
    () => buildPriceContext({ posId, contactId, agentId, date }, references),
    [agentId, contactId, date, posId, references],
  )
}

/** The result of `priceCart`, and the `cart` with its POS and warehouse resolved. */
export function useSale() {
  const storedCart = useCartValue((cart) => cart)
  const references = usePricingReferences()
  const { pos, warehouse } = useSaleLocation()
  const posId = pos?.id
  const warehouseId = warehouse?.id
  return useMemo(() => {
    const cart = { ...storedCart, posId, warehouseId }
    return { cart, ...priceCart(cart, references) }
  }, [posId, references, storedCart, warehouseId])
}

export function useSaleCustomer() {
  const contactId = useCartValue((cart) => cart.contactId)
  const contacts = useStoredContacts()
  return contactId ? findById(contacts, contactId) : undefined
}

export function useLineErrors({ cart: { refusal, warehouseId }, lines }) {
  const { pos } = useSaleLocation()
  const { data: quantities } = useStockQuantities(warehouseId)
  const stockQuantities = pos?.allowNegativeStock ? undefined : quantities
  return useMemo(
    () => findLineErrors(lines, { refusal, stockQuantities }),
    [lines, refusal, stockQuantities],
  )
}
