import { screen } from '@testing-library/react-native'
import balanceSheet from '@/dev/fake-api/fixtures/balanceSheet.json'
import { pressButton, renderApp } from '@/dev/testing/renderApp'

function renderWithTable(name, table, search = '') {
  const arrange = ({ api }) =>
    api.setHandler(`GET /reports/${name}`, () => ({ totals: {}, nextCursor: null, ...table }))
  return renderApp(`/books/statements/${name}${search}`, { arrange })
}

test.each([
  ['100.00', 'In balance'],
  ['100.01', 'Out of balance by $0.01'],
])('reports assets of %s against 100.00 as "%s"', async (assets, expectedText) => {
  const totals = { assets, liabilities: '30.00', equity: '50.00', currentEarnings: '20.00' }

  await renderWithTable('balance-sheet', { ...balanceSheet.reply, totals })

  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

test('requests the balances at the end of last month', async () => {
  const { api } = await renderApp('/books/statements/trial-balance')

  await pressButton('On 15 Mar')
  await pressButton(/End of last month/)

  expect(api.getLastRequest('GET /reports/trial-balance').query).toEqual({ to: '2027-02-28' })
})

test('opens a ledger with the period and POS of the statement', async () => {
  const { api } = await renderApp('/books/statements/income-statement')
  await pressButton('1 – 15 Mar')
  await pressButton(/Last quarter/)
  await pressButton('All stores')
  await pressButton(/Riverside/)

  await pressButton(/^Sales revenue/)

  expect(api.getLastRequest('GET /accounts/{id}/ledger').query).toMatchObject({
    from: '2026-10-01',
    to: '2026-12-31',
    posId: api.state.posUnits[1].id,
  })
})

test('opens the income statement of the fiscal year from current earnings', async () => {
  const { api } = await renderApp('/books/statements/balance-sheet')

  await pressButton(/^Current earnings/)

  const expectedQuery = { from: '2027-01-01', to: '2027-03-15' }
  expect(api.getLastRequest('GET /reports/income-statement').query).toEqual(expectedQuery)
})

test('opens the journal of a source from the cash flow', async () => {
  const { api } = await renderApp('/books/statements/cash-flow')

  await pressButton(/^Supplier payments/)

  expect(api.getLastRequest('GET /journals').query.source).toBe('supplier_payment')
})

test('opens the head-office ledger from an aggregated statement', async () => {
  const columns = [
    { key: 'name', type: 'text', label: null },
    { key: 'headOffice', type: 'money', label: null },
    { key: 'total', type: 'money', label: null },
  ]
  const rows = [{ ...balanceSheet.reply.rows[0], headOffice: '30.00', total: '30.00' }]
  const { api } = await renderWithTable('balance-sheet', { columns, rows }, '?book=byPos')

  await pressButton(/^Cash, /)
  await pressButton(/^Head office/)

  expect(api.getLastRequest('GET /accounts/{id}/ledger').query.isHeadOffice).toBe('true')
})

test('shows tax to reclaim when purchases carry more tax than sales', async () => {
  const totals = { salesTax: '2.00', purchaseTax: '10.00', netTax: '-8.00' }
  const rows = [{ ...totals, taxPercent: '20', taxableSales: '10.00', taxablePurchases: '50.00' }]
  const columns = [{ key: 'netTax', type: 'money', label: null }]

  await renderWithTable('tax-summary', { columns, rows, totals })

  expect(await screen.findByText('Tax to reclaim')).toBeOnTheScreen()
})

test('shows an empty state for a statement without amounts', async () => {
  await renderWithTable('trial-balance', { columns: [], rows: [] })

  expect(await screen.findByText('Nothing to report')).toBeOnTheScreen()
})
