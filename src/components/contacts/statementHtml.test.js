import { buildStatementHtml } from './statementHtml'

const formatters = { formatMoney: (value) => `$${value}`, getToday: () => '2027-03-15' }

const buildLine = (fields) => ({
  date: '2027-03-01',
  documentType: 'sale',
  documentNumber: 'S-1',
  amount: '40',
  runningBalance: '100',
  ...fields,
})

function buildHtml(lines, name = 'Café Lumen') {
  const statement = { contact: { name }, lines, businessName: 'Harbor', posNames: ['Old Town'] }
  return buildStatementHtml(statement, formatters)
}

function listBodyRows(html) {
  const rows = html.match(/<tbody>(.*)<\/tbody>/s)[1].split('\n')
  return rows.map((row) => row.split(/<[^>]+>/).filter(Boolean))
}

test('runs from the balance brought forward to the closing balance', () => {
  const payment = { documentType: 'payment', direction: 'in', documentNumber: 'PM-1' }
  const lines = [buildLine({ ...payment, amount: '-30', runningBalance: '70' }), buildLine()]

  expect(listBodyRows(buildHtml(lines))).toEqual([
    ['Brought forward', '$60'],
    ['1 Mar 2027', 'Sale', 'S-1', '$40', '$100'],
    ['1 Mar 2027', 'Payment received', 'PM-1', '$-30', '$70'],
    ['Closing balance', '$70'],
  ])
})

test('omits a cancelled line', () => {
  expect(listBodyRows(buildHtml([buildLine({ isCancelled: true })]))).toEqual([
    ['Brought forward', '$100'],
    ['Closing balance', '$100'],
  ])
})

test('escapes markup in the contact name', () => {
  expect(buildHtml([], '<b>Fern & Fig')).toContain('<h2>&#60;b&#62;Fern &#38; Fig</h2>')
})
