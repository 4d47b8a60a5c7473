import { screen } from '@testing-library/react-native'
import { buildFakeDocument } from '@/dev/fake-api/routes/documents'
import { findByName } from '@/dev/testing/catalogRecords'
import { getButton, pressButton, renderApp, restartApp, setIsOnline } from '@/dev/testing/renderApp'
import { chooseCustomer, listCreatedDocuments, renderCart } from '@/dev/testing/saleSteps'

const SALE_ID = '5b0e3f0c-52a1-4f7e-9c55-0d6a1c9e7a11'

/** Arranges a sale of 3 baguettes on the server. */
function arrangeSale(fields) {
  return ({ api: { state } }) => {
    const lines = [{ productId: findByName(state.products, 'Baguette').id, quantity: '3.000' }]
    state.documents = [buildFakeDocument(state, { id: SALE_ID, type: 'sale', lines, ...fields })]
  }
}

test('a resumed draft is saved with the version that was read', async () => {
  const { api } = await renderApp(`/sale?draftId=${SALE_ID}`, { arrange: arrangeSale() })

  await pressButton('One more Baguette')
  await pressButton('Save draft')

  expect(api.listRequests('PUT /documents/{id}')).toMatchObject([
    { path: { id: SALE_ID }, body: { version: 1, lines: [{ quantity: '4' }] } },
  ])
})

test('a duplicate has the lines, but not the id, date or payment', async () => {
  const tenders = [{ method: 'card', amount: '9.60' }]
  const arrange = arrangeSale({ status: 'posted', date: '2027-03-01', isDateManual: true, tenders })
  const { api } = await renderApp(`/sale?duplicateId=${SALE_ID}`, { arrange })

  await pressButton('Save draft')

  const [duplicate] = listCreatedDocuments(api)
  expect(duplicate).toMatchObject({ date: null, tenders: [], lines: [{ quantity: '3' }] })
  expect(duplicate.id).not.toBe(SALE_ID)
})

test('opening a draft first saves the sale in progress', async () => {
  const firstLaunch = await renderCart()

  const { api } = await restartApp(firstLaunch, `/sale?draftId=${SALE_ID}`, {
    arrange: arrangeSale(),
  })

  expect(await screen.findByRole('button', { name: 'Charge $10.56' })).toBeOnTheScreen()
  expect(api.state.documents[0].lines).toMatchObject([{ productName: 'Espresso beans 1 kg' }])
})

test('contactId starts a sale for that customer', async () => {
  const firstLaunch = await renderApp('/sale')
  const { id } = findByName(firstLaunch.api.state.contacts, 'Café Lumen')

  await restartApp(firstLaunch, `/sale?contactId=${id}`)

  expect(await screen.findByText('Shop floor · Café Lumen')).toBeOnTheScreen()
})

test('a draft that was saved offline can be resumed offline', async () => {
  const { services } = await renderCart({ arrange: arrangeSale({ status: 'posted' }) })
  await setIsOnline(services, false)
  await pressButton('Save draft')

  await pressButton('1 draft')
  await pressButton(/Not synced/)

  expect(getButton('Quantity of Espresso beans 1 kg: 1')).toBeOnTheScreen()
})

test('a draft that was deleted offline is deleted on the server after reconnecting', async () => {
  const { api, services } = await renderApp('/sale', { arrange: arrangeSale() })
  await pressButton('1 draft')
  await setIsOnline(services, false)
  await pressButton('Delete the draft for Walk-in customer')
  await pressButton('Delete draft')
  await screen.findByText('No drafts in this store')

  await setIsOnline(services, true)

  expect(api.state.documents).toEqual([])
})

test('a pay-later sale that was made offline resumes as pay later', async () => {
  const { services } = await renderCart({ arrange: arrangeSale({ status: 'posted' }) })
  await chooseCustomer('Café Lumen')
  await setIsOnline(services, false)
  await pressButton(/^Charge/)
  await pressButton('Pay later', 'tab')
  await pressButton('Post sale')
  await pressButton('New sale')
  await setIsOnline(services, true)

  await pressButton('1 draft')
  await pressButton(/^Café Lumen/)
  await screen.findByText('Save draft')
  await pressButton(/^Charge/)

  expect(screen.getByRole('tab', { name: 'Pay later' })).toBeSelected()
})
