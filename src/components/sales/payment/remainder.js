/** The change, unpaid or excess amount of a settlement: `{ labelKey, amount, color }`. */
export function describeRemainder({ change, unpaid }, hasCustomer) {
  if (unpaid.lt(0)) return { labelKey: 'payment.excess', amount: unpaid.abs(), color: 'danger' }
  if (unpaid.gt(0)) {
    const labelKey = hasCustomer ? 'receipt.unpaid' : 'payment.missing'
    return { labelKey, amount: unpaid, color: 'warning' }
  }
  const color = change.gt(0) ? 'success' : 'textMuted'
  return { labelKey: 'receipt.change', amount: change, color }
}
