import { Big } from 'big.js'
import { i18n } from '@/src/locales/i18n'
import { escapeHtml, renderPage, renderText } from '@/src/utils/html'
import { getStatementLineTitle } from './balances'

const t = i18n.getFixedT(null, 'contacts', 'statement.pdf')

const COLUMNS = ['date', 'description', 'number', 'amount', 'balance']
const STYLES = `
  body { margin: 14mm; font: 12px/1.5 system-ui, sans-serif; overflow-wrap: anywhere; }
  h1, h2, p { margin: 0; }
  h2, table { margin-top: 20px; }
  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
  tr { break-inside: avoid; }
  th, td { padding: 6px 4px; border-bottom: 1px solid silver; text-align: left; white-space: nowrap; }
  tr > :nth-child(n + 4) { text-align: right; }
`

function renderRow(tagName, texts) {
  const cells = texts.map((text) => `<${tagName}>${escapeHtml(text)}</${tagName}>`)
  return `<tr>${cells.join('')}</tr>`
}

/**
 * A printable statement, oldest line first. `lines` is the latest page of the statement, newest
 * first; earlier lines are summed as the balance brought forward, and cancelled ones are left out.
 */
export function buildStatementHtml({ contact, lines, businessName, posNames }, formatters) {
  const { formatMoney, getToday } = formatters
  const postedLines = lines.filter((line) => !line.isCancelled).reverse()
  const closingBalance = lines[0]?.runningBalance ?? 0
  const [firstLine] = postedLines
  const openingBalance = firstLine
    ? Big(firstLine.runningBalance).minus(firstLine.amount)
    : closingBalance
  const renderLine = (line) =>
    renderRow('td', [
      t('day', { date: line.date }),
      getStatementLineTitle(line),
      line.documentNumber ?? '',
      formatMoney(line.amount),
      formatMoney(line.runningBalance),
    ])
  const columnTitles = COLUMNS.map((column) => t(`columns.${column}`))
  const rows = [
    renderRow('td', ['', t('broughtForward'), '', '', formatMoney(openingBalance)]),
    ...postedLines.map(renderLine),
    renderRow('th', ['', t('closingBalance'), '', '', formatMoney(closingBalance)]),
  ]
  const title = t('title', { date: getToday() })
  const elements = [
    renderText('h1', businessName),
    renderText('p', posNames.join(', ')),
    renderText('h2', contact.name),
    renderText('p', contact.taxNumber && t('taxNumber', { taxNumber: contact.taxNumber })),
    renderText('p', title),
    `<table><thead>${renderRow('th', columnTitles)}</thead><tbody>${rows.join('\n')}</tbody></table>`,
  ]
  return renderPage({ title, styles: STYLES, elements })
}
