import { screen } from '@testing-library/react-native'
import { advanceTime, pressButton, renderApp } from '@/dev/testing/renderApp'

const RECONCILIATION_ROUTE = 'GET /reports/reconciliation'

function arrangePriceChange({ api: { state } }) {
  const [before, after] = ['6.20', '6.50'].map((basePrice) => ({ name: 'Rye loaf', basePrice }))
  const change = { entity: 'product', action: 'update', before, after }
  const actor = { memberId: state.member.id, names: { [state.member.id]: 'Nora Whitfield' } }
  state.auditEvents = [{ ...state.auditEvents[0], ...actor, ...change }]
}

test('lists an event as a sentence with its change', async () => {
  await renderApp('/audit', { arrange: arrangePriceChange })

  expect(await screen.findByText('Nora Whitfield changed the product Rye loaf')).toBeOnTheScreen()
  expect(screen.getByText('Price: $6.20 → $6.50')).toBeOnTheScreen()
})

test('shows the values before and after when an event is opened', async () => {
  await renderApp('/audit', { arrange: arrangePriceChange })

  await pressButton(/Rye loaf/)

  expect(screen.getByText('$6.20')).toBeOnTheScreen()
  expect(screen.getByText('$6.50')).toBeOnTheScreen()
})

test('requests the events of the chosen member, entity and dates', async () => {
  const { api } = await renderApp('/audit')

  await pressButton('Products')
  await pressButton('Everyone')
  await pressButton(/Nora Whitfield/)
  await pressButton('14 Feb – 15 Mar')
  await pressButton(/Last month/)

  expect(api.getLastRequest('GET /audit-events').query).toEqual({
    entity: 'product',
    memberId: api.state.member.id,
    from: '2027-02-01',
    to: '2027-02-28',
  })
})

test('does not run the reconciliation until asked', async () => {
  const { api } = await renderApp('/books/reconciliation')

  await screen.findByRole('button', { name: 'Run the checks' })

  expect(api.listRequests(RECONCILIATION_ROUTE)).toEqual([])
})

test('does not abort a reconciliation that takes two minutes', async () => {
  const { api } = await renderApp('/books/reconciliation')
  const fetch = jest.spyOn(api, 'fetch').mockReturnValueOnce(new Promise(() => {}))

  await pressButton('Run the checks')
  await advanceTime(120_000)

  const [request] = fetch.mock.calls[0]
  expect(request.url).toMatch(/reconciliation$/)
  expect(request.signal.aborted).toBe(false)
})

test('shows both figures of a failed check', async () => {
  const { api } = await renderApp('/books/reconciliation')
  const figures = { expected: '392.00', actual: '393.00', figureType: 'money' }
  const rows = [{ check: 'inventory_ledger', isPassed: false, ...figures }]
  api.setHandler(RECONCILIATION_ROUTE, () => ({ columns: [], rows, totals: {}, nextCursor: null }))

  await pressButton('Run the checks')

  expect(await screen.findByText('1 check failed')).toBeOnTheScreen()
  expect(screen.getByText('$392.00')).toBeOnTheScreen()
  expect(screen.getByText('$393.00')).toBeOnTheScreen()
})

test('reports that every check passed', async () => {
  await renderApp('/books/reconciliation')

  await pressButton('Run the checks')

  expect(await screen.findByText(/^All \d+ checks passed$/)).toBeOnTheScreen()
})
