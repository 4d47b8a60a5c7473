import { i18n } from '@/src/locales/i18n'
import { escapeHtml, renderPage, renderText } from '@/src/utils/html'
import { listLineRows, listPaymentRows, listTotalRows } from './receiptRows'

const t = i18n.getFixedT(null, 'sales', 'receipt')

// Black on white, and narrow enough for an 80 mm receipt printer.
const STYLES = `
  body { max-width: 88mm; margin: 0 auto; padding: 8mm 4mm; font: 13px/1.5 system-ui, sans-serif; }
  h1, h2, p { margin: 0; text-align: center; white-space: pre-wrap; overflow-wrap: anywhere; }
  h1 { font-size: 20px; }
  h2 { font-size: 15px; }
  section { margin-top: 10px; padding-top: 10px; border-top: 1px dashed; }
  .row { display: flex; justify-content: space-between; gap: 12px; overflow-wrap: anywhere; }
  .value { white-space: nowrap; font-variant-numeric: tabular-nums; }
  .total { font-size: 17px; font-weight: 700; }
`

function renderRow({ label, value, isTotal }) {
  const cells = `${renderText('span', label)}<span class="value">${escapeHtml(value)}</span>`
  return `<div class="${isTotal ? 'row total' : 'row'}">${cells}</div>`
}

function renderSection(elements) {
  return elements.length > 0 ? `<section>${elements.join('')}</section>` : ''
}

function listHeaderRows(document, { formatTime, toLocalTime }) {
  const { date, postedAt } = document
  // The posting time says nothing about a back-dated sale.
  const hasTime = Boolean(postedAt) && toLocalTime(postedAt).date === date
  const dateText = hasTime
    ? t('dateTime', { date, time: formatTime(postedAt) })
    : t('day', { date })
  return [
    { label: t('date'), value: dateText },
    { label: i18n.t('codes:customer'), value: document.contactName },
    { label: t('servedBy'), value: document.agentName ?? document.createdByName },
  ].filter((row) => row.value)
}

/** A printable page for a posted sale or return. Every value in it is escaped. */
export function buildReceiptHtml({ document, businessName, address }, formatters) {
  const title = `${i18n.t(`codes:${document.type}`)} ${document.number}`
  const body = [
    renderText('h1', businessName),
    renderText('p', document.posName),
    renderText('p', address),
    renderSection([
      renderText('h2', title),
      renderText('h2', document.status === 'cancelled' ? i18n.t('codes:cancelled') : null),
      ...listHeaderRows(document, formatters).map(renderRow),
    ]),
    renderSection(listLineRows(document, formatters).map(renderRow)),
    renderSection(listTotalRows(document, formatters).map(renderRow)),
    renderSection(listPaymentRows(document, formatters).map(renderRow)),
    renderSection([renderText('p', document.note), renderText('p', t('thanks'))]),
  ]
  return renderPage({ title, styles: STYLES, elements: body })
}
