import { screen } from '@testing-library/react-native'
import { addPostedDocument, buildLine, RIVERSIDE } from '@/dev/testing/documents'
import { advanceTime, pressButton, renderApp, setIsOnline, typeText } from '@/dev/testing/renderApp'

const getLastQuery = (api) => api.getLastRequest('GET /documents').query

function addSale({ api }) {
  addPostedDocument(api, { type: 'sale', lines: [buildLine('Baguette', '1')] })
}

test('lists a document under the header of its day', async () => {
  await renderApp('/operations', { arrange: addSale })

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen()
})

test('filters by type', async () => {
  const { api } = await renderApp('/operations')

  await pressButton('Purchases')

  expect(getLastQuery(api)).toEqual({ type: 'purchase' })
})

test('filters by POS', async () => {
  const { api } = await renderApp('/operations')

  await pressButton('All stores')
  await pressButton(/^Riverside/)

  expect(getLastQuery(api)).toEqual({ posId: RIVERSIDE.id })
})

test('filters by status', async () => {
  const { api } = await renderApp('/operations')

  await pressButton('Filters')
  await pressButton('Cancelled', 'tab')

  expect(getLastQuery(api)).toEqual({ status: 'cancelled' })
})

test('filters by period', async () => {
  const { api } = await renderApp('/operations')

  await pressButton('Filters')
  await pressButton('Period: Any date')
  await pressButton(/^Last month/)

  expect(getLastQuery(api)).toEqual({ from: '2027-02-01', to: '2027-02-28' })
})

test('restores the list when a search without matches is cleared', async () => {
  await renderApp('/operations', { arrange: addSale })
  await typeText('Number or name', 'no such document')

  await pressButton('Clear filters')

  expect(await screen.findByText('Sale · OT-1')).toBeOnTheScreen()
})

test('lists a draft that was saved offline with its amount', async () => {
  const { services } = await renderApp('/operations')
  await pressButton('New operation')
  await pressButton('Opening cash')
  await typeText('Amount', '250')
  await setIsOnline(services, false)

  await pressButton('Save draft')

  expect(await screen.findByRole('button', { name: /Not synced/ })).toHaveTextContent(/\$250\.00/)
})

test('starts a return from the sale that the user picks', async () => {
  await renderApp('/operations', { arrange: addSale })
  await pressButton('New operation')
  await pressButton('Customer return')

  await pressButton(/OT-1/)

  expect(await screen.findByText('OT-1 · Old Town')).toBeOnTheScreen()
})

test('shows the first-use state when there are no documents', async () => {
  await renderApp('/operations', { arrange: ({ api }) => (api.state.documents = []) })

  expect(await screen.findByText('No operations yet')).toBeOnTheScreen()
})

test('offers Retry when the list does not load', async () => {
  await renderApp('/operations', { arrange: ({ api }) => api.disconnectRoute('GET /documents') })

  await advanceTime(2000)

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen()
})

test('applies the filters of a link to /documents', async () => {
  const filters = { type: 'sale', status: 'posted', from: '2027-03-01', to: '2027-03-07' }

  const { api } = await renderApp(`/documents?${new URLSearchParams(filters)}`)

  expect(getLastQuery(api)).toEqual(filters)
})
