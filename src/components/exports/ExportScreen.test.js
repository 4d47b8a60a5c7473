import { screen } from '@testing-library/react-native'
import { buildExportPage } from '@/dev/fake-api/routes/spreadsheets'
import { advanceTime, pressButton, renderApp, setIsOnline } from '@/dev/testing/renderApp'

const ROUTE = 'GET /export/{entity}'

async function shareAsCsv(rowName) {
  await pressButton(rowName)
  await pressButton(/^CSV/)
  await pressButton('Share CSV file')
}

async function exportSales(handler) {
  const arrange = ({ api }) => handler && api.setHandler(ROUTE, handler)
  const view = await renderApp('/export', { arrange })
  await shareAsCsv(/^Sales/)
  return view
}

const overridePage =
  (fields) =>
  ({ query }) => ({ ...buildExportPage(query), ...fields })

const delayLastPage = ({ query }) =>
  new Promise((resolve) => setTimeout(resolve, query.cursor ? 5000 : 0, buildExportPage(query)))

test('shares the rows of every page in a file named after the period', async () => {
  const { services } = await exportSales()

  const [{ name, uri }] = services.sharing.sharedItems
  expect(name).toBe('sales-2027-03-01-2027-03-15.csv')
  expect(services.files.contentsByUri.get(uri).split('\r\n')).toEqual([
    '\ufeffNumber,Date,Customer,Total',
    'OT-S-000001,2027-03-01,Café Lumen,69.58',
    'OT-S-000002,2027-03-02,,31.90',
  ])
})

test('applies the chosen period and store', async () => {
  const { api } = await renderApp('/export')
  const pos = api.state.posUnits[1]
  await pressButton('1 – 15 Mar')
  await pressButton(/^Last month/)
  await pressButton('All stores')
  await pressButton(new RegExp(`^${pos.name}`))

  await shareAsCsv(/^Sales/)

  const expectedQuery = { from: '2027-02-01', to: '2027-02-28', posId: pos.id }
  expect(api.listRequests(ROUTE)[0].query).toEqual(expectedQuery)
})

test('sends no period for a list that has no dates', async () => {
  const { api } = await renderApp('/export')

  await shareAsCsv(/^Products/)

  expect(api.listRequests(ROUTE)[0].query).toEqual({})
})

test('exports a balance sheet by store as of the end of the period', async () => {
  const { api, services } = await renderApp('/export')
  await pressButton('Reports', 'tab')

  await shareAsCsv('Balance sheet by store')

  const [{ query }] = api.listRequests('GET /reports/balance-sheet')
  expect(query).toEqual({ to: '2027-03-15', groupBy: 'pos' })
  expect(services.sharing.sharedItems).toHaveLength(1)
})

test('offers no ledger statement while financial mode is off', async () => {
  await renderApp('/export', { arrange: ({ api }) => (api.state.business.financialMode = false) })

  await pressButton('Reports', 'tab')

  expect(screen.getByText('Tax summary')).toBeOnTheScreen()
  expect(screen.queryByText('Balance sheet')).toBeNull()
})

test('offers no audit log to a manager', async () => {
  await renderApp('/export', { role: 'manager' })

  expect(screen.getByText('Attendance')).toBeOnTheScreen()
  expect(screen.queryByText('Audit log')).toBeNull()
})

test('shows how many rows have been collected', async () => {
  await exportSales(delayLastPage)

  expect(screen.getByRole('progressbar', { name: 'Collected 1 of 2 rows…' })).toBeOnTheScreen()
})

test('shares nothing once the sheet has been closed', async () => {
  const { services } = await exportSales(delayLastPage)

  await pressButton('Close')
  await advanceTime(6000)

  expect(services.sharing.sharedItems).toEqual([])
})

test('states the row limit instead of sharing part of a table', async () => {
  const { services } = await exportSales(overridePage({ rowCount: 100_001 }))

  expect(screen.getByText(/^This has more than 100,000 rows/)).toBeOnTheScreen()
  expect(services.sharing.sharedItems).toEqual([])
})

test('offers CSV for a table that is too long for Excel', async () => {
  const handler = overridePage({ rowCount: 20_001 })
  await renderApp('/export', { arrange: ({ api }) => api.setHandler(ROUTE, handler) })
  await pressButton(/^Sales/)
  await pressButton('Share Excel file')

  await pressButton('Try CSV')

  expect(screen.getByRole('button', { name: 'Share CSV file' })).toBeEnabled()
})

test('shows a notice instead of sharing an empty table', async () => {
  const { services } = await exportSales(overridePage({ rows: [], rowCount: 0, nextCursor: null }))

  expect(screen.getByText(/^There’s nothing to export/)).toBeOnTheScreen()
  expect(services.sharing.sharedItems).toEqual([])
})

test('shows an error when the file cannot be shared', async () => {
  await renderApp('/export', { sharing: { shareFile: () => Promise.reject(new Error('ENOSPC')) } })

  await shareAsCsv(/^Sales/)

  expect(screen.getByText(/^The file couldn’t be saved and shared/)).toBeOnTheScreen()
})

test('disables sharing while offline', async () => {
  const { services } = await renderApp('/export')
  await pressButton(/^Sales/)

  await setIsOnline(services, false)

  expect(screen.getByRole('button', { name: 'Share Excel file' })).toBeDisabled()
})
