import { screen } from '@testing-library/react-native'
import { pressButton, renderApp } from '@/dev/testing/renderApp'

const REPORT_ROUTE = 'GET /reports/{name}'
const CUSTOMER_ID = '7f0c1c1e-5a52-4a0b-9a53-3f1f4c2b6d10'
const CUSTOMER_ROWS = [
  { id: null, name: null, nameCode: 'walk_in_customers', netRevenue: '110.00' },
  { id: CUSTOMER_ID, name: 'Café Lumen', nameCode: null, netRevenue: '95.00' },
]

function renderReport(name, fields) {
  const arrange = ({ api }) => Object.assign(api.state.reports[name], fields)
  return renderApp(`/reports/${name}?from=2027-01-20&to=2027-03-14`, { arrange })
}

test('shows the totals under the rows', async () => {
  await renderReport('top-customers', { totals: { netRevenue: '205.00', saleCount: 3 } })

  expect(await screen.findByLabelText('Total, Net revenue $205.00, Sales 3')).toBeOnTheScreen()
})

test.each([
  ['Net revenue', { sort: 'netRevenue', direction: 'asc' }],
  ['Sales', { sort: 'saleCount', direction: 'desc' }],
  ['Name', { sort: 'name', direction: 'asc' }],
])('pressing the heading %s requests %j', async (heading, expectedQuery) => {
  const { api } = await renderReport('top-customers')

  await pressButton(`Sort by ${heading}`)

  expect(api.getLastRequest(REPORT_ROUTE).query).toMatchObject(expectedQuery)
})

test('a customer row opens the contact', async () => {
  const { getPathname } = await renderReport('top-customers', { rows: CUSTOMER_ROWS })

  await pressButton(/^Café Lumen/)

  expect(getPathname()).toBe(`/contacts/${CUSTOMER_ID}`)
})

test('the walk-in row is not pressable', async () => {
  await renderReport('top-customers', { rows: CUSTOMER_ROWS })

  expect(await screen.findByText('Walk-in customers')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /^Walk-in/ })).toBeNull()
})

test('a month row opens the sales and returns of that month', async () => {
  const rows = [{ id: 1, date: '2027-02-01', endDate: '2027-02-28' }]
  const { api } = await renderReport('sales-overview', { rows })

  await pressButton('February 2027')

  expect(api.getLastRequest('GET /documents').query).toMatchObject({
    status: 'posted',
    from: '2027-02-01',
    to: '2027-02-28',
  })
})

test('the report of an insight states its rule', async () => {
  await renderApp('/reports/idle-stock')

  expect(
    await screen.findByText(/haven’t been sold, bought or moved for 60 days/),
  ).toBeOnTheScreen()
})

test('a report without rows shows the empty state', async () => {
  await renderApp('/reports/idle-stock')

  expect(await screen.findByText('Nothing to list')).toBeOnTheScreen()
})

test('an unknown report redirects to Home', async () => {
  const { getPathname } = await renderApp('/reports/unknown')

  expect(getPathname()).toBe('/')
})

test('a link with an invalid date opens on the range of Home', async () => {
  await renderApp('/reports/top-customers?from=soon&to=2027-03-14')

  expect(await screen.findByText('14 Feb – 15 Mar')).toBeOnTheScreen()
})
