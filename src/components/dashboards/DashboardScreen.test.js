import { act, fireEvent, screen, within } from '@testing-library/react-native'
import { RefreshControl } from 'react-native'
import { createFakeKeyValueStore } from '@/dev/services/fakeServices'
import { findByName } from '@/dev/testing/catalogRecords'
import { advanceTime, pressButton, renderApp } from '@/dev/testing/renderApp'
import { addProduct, postCashSale } from '@/dev/testing/saleSteps'

const DASHBOARD_ROUTE = 'GET /dashboards/{name}'
const SALES_CHART = 'Sales overview chart. Opens the report.'
const NEW_SETUP = { hasDocuments: false, hasProducts: false, hasStock: false, hasTeam: false }

/** Opens Home after `editDashboard` has changed the recorded sales overview. */
async function renderHome(editDashboard, options) {
  const arrange = ({ api }) => editDashboard(api.state.dashboards['sales-overview'])
  const view = await renderApp('/', { arrange, ...options })
  await advanceTime(50)
  return view
}

function renderHomeWithFields(fields, options) {
  return renderHome((dashboard) => Object.assign(dashboard, fields), options)
}

function buildInsight(name, fields) {
  return { name, count: 1, subject: 'Old Town', amount: null, sharePercent: null, ...fields }
}

async function selectDashboard(title) {
  await pressButton('Sales overview')
  await pressButton(title)
}

test('starts on the sales overview of the last 30 days', async () => {
  const { api } = await renderApp('/')

  expect(api.getLastRequest(DASHBOARD_ROUTE)).toMatchObject({
    path: { name: 'sales-overview' },
    query: { from: '2027-02-14', to: '2027-03-15' },
  })
})

describe('after a sale', () => {
  async function sellFromHome() {
    const { api } = await renderApp('/')
    await pressButton('New sale')
    await addProduct('Baguette')
    await postCashSale()
    return api
  }

  test('does not refetch while Sell covers it', async () => {
    const api = await sellFromHome()

    expect(api.listRequests(DASHBOARD_ROUTE)).toHaveLength(1)
  })

  test('refetches when Sell closes', async () => {
    const api = await sellFromHome()

    await pressButton('Close')

    expect(api.listRequests(DASHBOARD_ROUTE)).toHaveLength(2)
  })
})

test('shows the main figure against the previous period', async () => {
  await renderHome((dashboard) => {
    dashboard.dayCount = 28
    Object.assign(dashboard.kpis[0], { value: '51204.80', previousValue: '45556.10' })
  })

  expect(screen.getByText('$51,204.80')).toBeOnTheScreen()
  expect(screen.getByLabelText('Up 12.4%')).toBeOnTheScreen()
  expect(screen.getByText('against $45,556.10 in the 28 days before')).toBeOnTheScreen()
})

test.each([
  ['Gross and net revenue', 'Gross'],
  ['Profit margins', 'Cost of goods'],
  ['Top products', 'Products sold'],
  ['Top customers', 'Walk-in customers'],
  ['Purchases', 'Who you bought most from'],
  ['Inventory value', 'Stock on 15 Mar'],
  ['Agent performance', 'Net revenue from agents'],
  ['Attendance', 'Hours worked'],
  ['Receivables and payables', '61–90 days'],
  ['Cash position', 'Cash and bank on 15 Mar'],
])('the selector opens %s', async (title, expectedText) => {
  await renderApp('/')

  await selectDashboard(title)

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

test('shows a dash for the margin when it is null', async () => {
  const { api } = await renderApp('/')
  api.state.dashboards['profit-margins'].kpis.at(-1).value = null

  await selectDashboard('Profit margins')

  expect(screen.getByText('—')).toBeOnTheScreen()
})

test('remembers the dashboard, the period and the POS after a restart', async () => {
  const keyValueStore = createFakeKeyValueStore()
  const { unmount } = await renderApp('/', { keyValueStore })
  await selectDashboard('Purchases')
  await pressButton('14 Feb – 15 Mar')
  fireEvent.press(screen.getByText('Last month'))
  await pressButton('All stores')
  fireEvent.press(screen.getByText('Riverside'))
  await advanceTime(50)
  unmount()

  const { api } = await renderApp('/', { keyValueStore })

  const riverside = findByName(api.state.posUnits, 'Riverside')
  expect(api.getLastRequest(DASHBOARD_ROUTE)).toMatchObject({
    path: { name: 'purchases' },
    query: { from: '2027-02-01', to: '2027-02-28', posId: riverside.id },
  })
})

test('shows the cached figures with their dates when it opens offline on the next day', async () => {
  const keyValueStore = createFakeKeyValueStore()
  const setRevenue = (dashboard) => Object.assign(dashboard.kpis[0], { value: '51204.80' })
  const { unmount } = await renderHome(setRevenue, { keyValueStore })
  await advanceTime(3000)
  unmount()

  await renderApp('/', {
    keyValueStore,
    arrange({ services }) {
      jest.setSystemTime(new Date('2027-03-16T12:00:00Z'))
      services.connectivity.setIsOnline(false)
    },
  })

  expect(await screen.findByText('$51,204.80')).toBeOnTheScreen()
  expect(screen.getByText(/last figures on this phone, for 14 Feb – 15 Mar/)).toBeOnTheScreen()
})

test('pull to refresh loads the latest figures', async () => {
  const { api } = await renderApp('/')
  api.state.dashboards['sales-overview'].kpis[0].value = '777777.00'

  await act(async () => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh())

  expect(await screen.findByText('$777,777.00')).toBeOnTheScreen()
})

test('Retry loads the dashboard after an error', async () => {
  const arrange = ({ api }) => api.refuseRoute(DASHBOARD_ROUTE, 503, 'database_unavailable')
  const { api } = await renderApp('/', { arrange })
  await advanceTime(3000)
  api.restoreRoute(DASHBOARD_ROUTE)

  await pressButton('Retry')

  expect(screen.getByRole('button', { name: 'View report' })).toBeOnTheScreen()
})

test('a long press on the chart shows the value at that position', async () => {
  await renderHome((dashboard) => Object.assign(dashboard.chart.rows[0], { netRevenue: '2712.00' }))
  const chart = screen.getByLabelText(SALES_CHART)
  const touch = { nativeEvent: { locationX: 0, pageX: 30, pageY: 300 } }

  fireEvent(chart, 'startShouldSetResponderCapture', touch)
  fireEvent(chart, 'longPress', touch)

  expect(within(chart).getByText('$2,712.00')).toBeOnTheScreen()
})

test('the chart of one day starts at its first hour with a sale', async () => {
  const rows = Array.from({ length: 24 }, (_, hour) => ({
    date: '2027-03-15',
    endDate: '2027-03-15',
    hour: `${String(hour).padStart(2, '0')}:00`,
    grossRevenue: hour === 5 ? '10.00' : '0.00',
    netRevenue: hour === 5 ? '10.00' : '0.00',
    quantitySold: '0.000',
  }))

  await renderHomeWithFields({ chart: { interval: 'hour', rows, previousRows: [] } })

  expect(screen.getAllByText(/^\d+:00$/)[0]).toHaveTextContent('5:00')
})

test.each([
  [SALES_CHART, '/reports/sales-overview'],
  ['New sale', '/sale'],
])('pressing "%s" opens %s', async (name, expectedPathname) => {
  const { getPathname } = await renderApp('/')

  await pressButton(name)

  expect(getPathname()).toBe(expectedPathname)
})

test.each([
  ['pos-change', { amount: '3410.20', sharePercent: '60.37' }, 'Up $3,410.20, 60% of the increase'],
  [
    'product-change',
    { amount: '-90.00', sharePercent: '140.00' },
    'Down $90.00, while the rest grew overall',
  ],
  ['low-best-sellers', { count: 3 }, '3 best sellers are running out'],
])('shows the insight %s with its figures', async (name, figures, expectedText) => {
  await renderHomeWithFields({ insights: [buildInsight(name, figures)] })

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

test('an insight opens its evidence for the same dates', async () => {
  const insights = [buildInsight('pos-change', { amount: '10.00', sharePercent: '60.00' })]
  const { api } = await renderHomeWithFields({ insights })

  await pressButton(/Old Town grew the most/)

  expect(api.getLastRequest('GET /reports/{name}')).toMatchObject({
    path: { name: 'pos-change' },
    query: { from: '2027-02-14', to: '2027-03-15' },
  })
})

test('a new business gets the empty start with its first steps', async () => {
  await renderHomeWithFields({ isEmpty: true, setup: { ...NEW_SETUP, hasProducts: true } })

  expect(screen.getByText('No transactions yet')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Import' })).toBeOnTheScreen()
  expect(screen.getByText('2 of 4')).toBeOnTheScreen()
})

test('the empty start offers a manager none of the admin’s steps', async () => {
  await renderHomeWithFields({ isEmpty: true, setup: NEW_SETUP }, { role: 'manager' })

  expect(screen.getByRole('button', { name: 'New sale' })).toBeOnTheScreen()
  expect(screen.queryByText(/^Import$|Get set up/)).toBeNull()
})

test('a period without sales is not the empty start', async () => {
  await renderHomeWithFields({ isEmpty: true })

  expect(screen.getByText('No sales in this period')).toBeOnTheScreen()
  expect(screen.queryByText('No transactions yet')).toBeNull()
})

test.each(['agent', 'employee'])('Home requests no dashboard for an %s', async (role) => {
  const { api } = await renderApp('/', { role })

  expect(api.listRequests(DASHBOARD_ROUTE)).toEqual([])
})
