/** The rows of a receipt, each `{ label, value, isTotal? }`, for the screen and for print. */
import { Big } from 'big.js'
import { i18n } from '@/src/locales/i18n'
import { sumDecimals } from '@/src/utils/money'
import { calculateGrossAmount } from '@/src/utils/totals'

const t = i18n.getFixedT(null, 'sales', 'receipt')

export function calculateChange(tenders) {
  return sumDecimals(
    tenders.map(({ amount, receivedAmount }) => Big(receivedAmount ?? amount).minus(amount)),
  )
}

export function listLineRows({ lines }, { formatMoney, formatQuantity }) {
  return lines.map((line) => ({
    label: t('line', {
      quantity: formatQuantity(line.quantity, line.unit),
      name: line.productName,
    }),
    value: formatMoney(calculateGrossAmount(line)),
  }))
}

function listTaxRows({ lines, pricesIncludeTax }, { formatMoney, formatPercent }) {
  const taxedLines = lines.filter((line) => Big(line.taxPercent).gt(0))
  const percents = [...new Set(taxedLines.map((line) => line.taxPercent))]
  return percents.map((percent) => {
    const taxes = taxedLines.filter((line) => line.taxPercent === percent).map((line) => line.tax)
    return {
      label: t(pricesIncludeTax ? 'includedTax' : 'tax', { percent: formatPercent(percent) }),
      value: formatMoney(sumDecimals(taxes)),
    }
  })
}

/** The subtotal is always the sum of the line rows, so it includes tax when the prices do. */
export function listTotalRows(sale, formatters) {
  const { formatMoney } = formatters
  const subtotal = sumDecimals(sale.lines.map(calculateGrossAmount))
  const discount = sale.pricesIncludeTax ? subtotal.minus(sale.total) : Big(sale.discount)
  const leadingRows = [{ label: t('subtotal'), value: formatMoney(subtotal) }]
  if (discount.gt(0)) leadingRows.push({ label: t('discount'), value: formatMoney(discount.neg()) })
  const taxRows = listTaxRows(sale, formatters)
  const totalRow = { label: i18n.t('total'), value: formatMoney(sale.total), isTotal: true }
  return sale.pricesIncludeTax
    ? [...leadingRows, totalRow, ...taxRows]
    : [...leadingRows, ...taxRows, totalRow]
}

export function listPaymentRows({ type, total, tenderTotal, tenders }, { formatMoney }) {
  const rows = [
    ...tenders.map((tender) => ({
      label: t(`tender.${tender.method}`, { context: type }),
      amount: Big(tender.receivedAmount ?? tender.amount),
    })),
    { label: t('change'), amount: calculateChange(tenders) },
    { label: t('unpaid', { context: type }), amount: Big(total).minus(tenderTotal) },
  ]
  return rows
    .filter(({ amount }) => amount.gt(0))
    .map(({ label, amount }) => ({ label, value: formatMoney(amount) }))
}
