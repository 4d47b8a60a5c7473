import { resolvePrice } from '@/src/utils/pricing'
import { findById } from '@/src/utils/records'
import { calculateTotals } from '@/src/utils/totals'

/** The second argument of `resolvePrice`. An agent's own sales always use their prices. */
export function buildPriceContext({ posId, contactId, agentId, date }, { catalog, member, today }) {
  const agent = member.role === 'agent' ? member.id : agentId
  return {
    priceOverrides: catalog.priceOverrides,
    scopeIds: { agent, customer: contactId, pos: posId },
    date: date ?? today,
  }
}

function priceLine(cartLine, catalog, priceContext) {
  const deletedProduct = { id: cartLine.productId, basePrice: '0', taxRateId: null, active: false }
  const product = findById(catalog.products, cartLine.productId) ?? deletedProduct
  const listPrice = resolvePrice(product, priceContext)
  const { unitPrice, taxRateId = product.taxRateId } = cartLine
  return {
    ...cartLine,
    ...(unitPrice === undefined ? listPrice : { unitPrice, priceSource: 'manual' }),
    taxRateId,
    taxPercent: findById(catalog.taxRates, taxRateId)?.percent ?? '0',
    cartLine,
    product,
    listPrice,
  }
}

/** Prices a cart from the stored catalog. The result has the amounts and lines of a document. */
export function priceCart(cart, references) {
  const { catalog, pricesIncludeTax } = references
  const priceContext = buildPriceContext(cart, references)
  const lines = cart.lines.map((line) => priceLine(line, catalog, priceContext))
  const totals = calculateTotals(lines, { fixedDiscount: cart.fixedDiscount, pricesIncludeTax })
  return {
    ...totals,
    pricesIncludeTax,
    lines: lines.map((line, index) => ({ ...line, ...totals.lines[index] })),
  }
}
