import { screen } from '@testing-library/react-native'
import { getContactId } from '@/dev/testing/catalogRecords'
import {
  addDraft,
  addPostedDocument,
  buildLine,
  DOCUMENT_ID,
  refuseForShortage,
  RIVERSIDE,
  setBalance,
} from '@/dev/testing/documents'
import { pressButton, renderApp, setIsOnline, typeText } from '@/dev/testing/renderApp'

const CREDIT_SALE = {
  type: 'sale',
  contactId: getContactId('Café Lumen'),
  lines: [buildLine('Baguette', '3', { unitPrice: '10.00' })],
}
const TRANSFER = { type: 'transfer', lines: [buildLine('Baguette', '3')] }

async function renderDocument(arrangeApi, role) {
  const arrange = ({ api }) => arrangeApi(api)
  const view = await renderApp(`/documents/${DOCUMENT_ID}`, { role, arrange })
  await screen.findByText('History')
  return view
}

async function openCancelSheet() {
  await pressButton('More actions')
  await pressButton('Cancel sale')
}

describe('a posted sale', () => {
  const addSale = (api) => addPostedDocument(api, { ...CREDIT_SALE, totalCost: '12.50' })

  test('names the source of a price', async () => {
    await renderDocument(addSale)

    expect(screen.getByText('Manual price')).toBeOnTheScreen()
  })

  test('shows a manager its gross profit', async () => {
    await renderDocument(addSale, 'manager')

    expect(screen.getByText('$17.50')).toBeOnTheScreen()
  })

  test('shows no cost when the server withholds it', async () => {
    await renderDocument((api) => addPostedDocument(api, { ...CREDIT_SALE, totalCost: null }))

    expect(screen.queryByText('Cost of goods')).not.toBeOnTheScreen()
  })

  test('offers an agent neither a return nor a cancellation', async () => {
    await renderDocument(addSale, 'agent')

    await pressButton('More actions')

    expect(screen.queryAllByText(/Return items|Cancel sale/)).toEqual([])
  })

  test('offers no return once every line is returned', async () => {
    await renderDocument((api) => (addSale(api).lines[0].returnedQuantity = '3.000'))

    expect(screen.queryByText('Return items')).not.toBeOnTheScreen()
  })

  test('offers no payment once the balance is settled', async () => {
    await renderDocument(addSale)

    await screen.findByText('Nothing owed')

    expect(screen.queryByText('Record payment')).not.toBeOnTheScreen()
  })

  test.each([
    ['100.00', '30.00'],
    ['8.00', '8.00'],
  ])('of 30.00 with a balance of %s starts a payment of %s', async (balance, expectedAmount) => {
    await renderDocument((api) => {
      addSale(api)
      setBalance(api, 'Café Lumen', balance)
    })

    await pressButton('Record payment')

    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue(expectedAmount)
  })

  test('names the consequence before it is cancelled', async () => {
    await renderDocument(addSale)

    await openCancelSheet()

    expect(screen.getByText('The items go back into Shop floor.')).toBeOnTheScreen()
  })

  test('asks for its return to be cancelled first', async () => {
    const saleReturn = { id: crypto.randomUUID(), type: 'sale_return', status: 'posted' }
    const returns = [{ ...saleReturn, number: 'OT-R-1', date: '2027-03-15', total: '10.00' }]
    await renderDocument((api) => addPostedDocument(api, { ...CREDIT_SALE, returns }))

    await openCancelSheet()

    expect(screen.getByText('Cancel its return OT-R-1 first.')).toBeOnTheScreen()
  })

  test('shows the note of its cancellation', async () => {
    await renderDocument(addSale)
    await openCancelSheet()
    await typeText('Why is it cancelled?', 'Entered twice')

    await pressButton('Cancel sale')

    expect(await screen.findByText('Entered twice')).toBeOnTheScreen()
  })

  test('names the product whose stock refuses a cancellation', async () => {
    const { api } = await renderDocument(addSale)
    refuseForShortage(api, 'POST /documents/{id}/cancel', 'Baguette', '1.000')
    await openCancelSheet()

    await pressButton('Cancel sale')

    expect(screen.getByText('Baguette: Only 1 in Shop floor')).toBeOnTheScreen()
  })
})

describe('a draft', () => {
  const addTransfer = (api) => addDraft(api, TRANSFER)

  test('is posted with one press', async () => {
    await renderDocument(addTransfer)

    await pressButton('Post')

    expect(await screen.findByText('Posted')).toBeOnTheScreen()
  })

  test('shows a shortage beside its line', async () => {
    const { api } = await renderDocument(addTransfer)
    refuseForShortage(api, 'POST /documents/{id}/post', 'Baguette', '0.000')

    await pressButton('Post')

    expect(screen.getByRole('button', { name: /Baguette/ })).toHaveTextContent(/None in Shop floor/)
  })

  test('needs a connection to be posted', async () => {
    const { services } = await renderDocument(addTransfer)
    await setIsOnline(services, false)

    await pressButton('Post')

    expect(screen.getByText('Posting needs a connection.')).toBeOnTheScreen()
  })

  test('cannot be posted while changes to it wait in the outbox', async () => {
    const { api } = await renderDocument(addTransfer)
    api.disconnectRoute('PUT /documents/{id}')
    await pressButton('Edit')
    await pressButton('One more Baguette')

    await pressButton('Save draft')

    expect(screen.getByText(/^Your changes haven’t synced yet/)).toBeOnTheScreen()
    expect(screen.queryByText('Post')).not.toBeOnTheScreen()
  })

  test('is deleted after a confirmation', async () => {
    const { api } = await renderDocument(addTransfer)
    await pressButton('More actions')
    await pressButton('Delete draft')

    await pressButton('Delete draft')

    expect(api.listRequests('DELETE /documents/{id}')).toHaveLength(1)
  })
})

test('a transfer from a POS outside the scope has no actions', async () => {
  const addTransfer = (api) => addPostedDocument(api, { ...TRANSFER, posId: RIVERSIDE.id })

  await renderDocument(addTransfer, 'manager')

  expect(screen.queryByLabelText('More actions')).not.toBeOnTheScreen()
})

test('a missing document is explained', async () => {
  await renderApp(`/documents/${DOCUMENT_ID}`)

  expect(await screen.findByText(/no longer exists/)).toBeOnTheScreen()
})
