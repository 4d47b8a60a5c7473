import { Big } from 'big.js'
import Joi from 'joi'
import { rules } from '@/src/utils/validation'

export const PRODUCT_KINDS = ['good', 'service', 'material']

/** The form hides the stock fields of a service, so it ignores what they hold. */
const ignoreForService = (rule) =>
  Joi.when('kind', { is: 'service', then: Joi.any().strip(), otherwise: rule })

// Opening stock is valued at the cost, so the cost must not default to 0 unnoticed.
const stockCostRule = rules.money.when('openingQuantity', {
  is: Joi.string().invalid('0').required(),
  then: Joi.required(),
})

export const productSchema = Joi.object({
  name: rules.name.required(),
  kind: rules.selection.required(),
  category: rules.shortText,
  basePrice: rules.money.required(),
  cost: Joi.when('kind', { is: 'service', then: rules.money, otherwise: stockCostRule }),
  taxRateId: rules.selection,
  unit: rules.shortText,
  sku: rules.shortText,
  barcode: rules.shortText,
  reorderLevel: ignoreForService(rules.quantity),
  openingQuantity: ignoreForService(rules.quantity),
  warehouseId: rules.selection,
})

/** The tax rate of the most active products, which a new product most likely shares. */
export function findMostUsedTaxRateId(products) {
  const counts = new Map()
  for (const { taxRateId } of products.filter((product) => product.active)) {
    counts.set(taxRateId, (counts.get(taxRateId) ?? 0) + 1)
  }
  const ids = [...counts.keys()].sort((left, right) => counts.get(right) - counts.get(left))
  return ids[0] ?? null
}

export function buildFormValues(product, warehouseId) {
  return {
    name: product.name ?? '',
    kind: product.kind ?? 'good',
    category: product.category ?? '',
    basePrice: product.basePrice ?? '',
    cost: product.cost ?? '',
    taxRateId: product.taxRateId,
    unit: product.unit ?? '',
    sku: product.sku ?? '',
    barcode: product.barcode ?? '',
    reorderLevel: product.reorderLevel ? Big(product.reorderLevel).toFixed() : '',
    openingQuantity: '',
    warehouseId,
  }
}

/** Converts the values that `productSchema` yields to a request body. */
export function buildRequestBody({ openingQuantity, warehouseId, cost, reorderLevel, ...fields }) {
  const body = { ...fields, cost: cost ?? '0', reorderLevel: reorderLevel ?? null }
  if (Big(openingQuantity ?? 0).eq(0)) return body
  return { ...body, openingStock: { warehouseId, quantity: openingQuantity } }
}
