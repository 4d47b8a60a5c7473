import { screen } from '@testing-library/react-native'
import { buildFakeDocument } from '@/dev/fake-api/routes/documents'
import {
  advanceTime,
  getButton,
  pressButton,
  restartApp,
  setIsOnline,
  typeText,
} from '@/dev/testing/renderApp'
import {
  listCreatedDocuments,
  postCashSale,
  renderCart,
  SALE_POST_ROUTE,
} from '@/dev/testing/saleSteps'

test('shows the change after posting', async () => {
  await renderCart()
  await pressButton(/^Charge/)

  await pressButton('$40')
  await pressButton('Post sale')

  expect(await screen.findByText('$13.60 change')).toBeOnTheScreen()
})

test('sends the total that the user saw', async () => {
  const { api } = await renderCart()

  await postCashSale()

  expect(api.listRequests(SALE_POST_ROUTE)).toMatchObject([{ body: { expectedTotal: '26.40' } }])
})

test('refuses pay later without a customer', async () => {
  const { api } = await renderCart()
  await pressButton(/^Charge/)

  await pressButton('Pay later', 'tab')
  await pressButton('Post sale')

  expect(screen.getByText('Without a customer, the whole amount must be paid.')).toBeOnTheScreen()
  expect(listCreatedDocuments(api)).toEqual([])
})

test('charges the new total by the same method after a refused sale is edited', async () => {
  const { api } = await renderCart()
  api.refuseRoute(SALE_POST_ROUTE, 409, 'total_changed')
  await pressButton(/^Charge/)
  await pressButton('Card', 'tab')
  await pressButton('Post sale')
  api.restoreRoute(SALE_POST_ROUTE)

  await pressButton(/^One more/)
  await pressButton(/^Charge/)
  await pressButton('Post sale')

  expect(api.state.documents[0].tenders).toMatchObject([{ method: 'card', amount: '52.80' }])
})

test('does not request the catalog after a sale', async () => {
  const { api } = await renderCart()

  await postCashSale()

  expect(api.listRequests('GET /catalog/changes')).toHaveLength(1)
})

test('stays on Payment while the post is in flight', async () => {
  const { api, getPathname } = await renderCart()
  api.setHandler(SALE_POST_ROUTE, () => new Promise(() => {}))
  await postCashSale()

  await pressButton('Back')

  expect(getPathname()).toBe('/sale/payment')
})

describe('the receipt', () => {
  async function openReceiptWithNote(note) {
    const view = await renderCart()
    await pressButton('Note')
    await typeText('Note', note)
    await pressButton('Save')
    await postCashSale()
    await pressButton('Receipt')
    return view
  }

  test('prints markup in a note as text', async () => {
    const { services } = await openReceiptWithNote('<b>Gift</b>')

    await pressButton('Print')

    expect(services.printing.printedPages[0]).toContain('<p>&#60;b&#62;Gift&#60;/b&#62;</p>')
  })

  test('is shared as a PDF named after the sale', async () => {
    const { api, services } = await openReceiptWithNote('Gift')

    await pressButton('Share receipt')

    const name = `${api.state.documents[0].number}.pdf`
    expect(services.sharing.sharedItems).toMatchObject([{ name, mimeType: 'application/pdf' }])
  })
})

describe('posting offline', () => {
  async function postOffline() {
    const view = await renderCart()
    await setIsOnline(view.services, false)
    await postCashSale()
    return view
  }

  test('says that posting needs a connection', async () => {
    await postOffline()

    expect(screen.getByText('Posting needs a connection')).toBeOnTheScreen()
  })

  test('syncs the sale as a draft with its payment after reconnecting', async () => {
    const { api, services } = await postOffline()

    await setIsOnline(services, true)

    expect(api.state.documents[0]).toMatchObject({ status: 'draft', tenderTotal: '26.40' })
  })
})

test('says that nothing was posted when the phone is online but the server is not', async () => {
  const { api } = await renderCart()
  for (const route of ['GET /health', 'POST /documents', SALE_POST_ROUTE])
    api.disconnectRoute(route)

  await postCashSale()

  expect(screen.getByText('Posting needs a connection')).toBeOnTheScreen()
})

describe('a post that gets no reply', () => {
  async function postWithoutReply() {
    const view = await renderCart()
    view.api.disconnectRoute(SALE_POST_ROUTE)
    view.api.disconnectRoute('GET /documents/{id}')
    await postCashSale()
    return { ...view, sale: buildFakeDocument(view.api.state, listCreatedDocuments(view.api)[0]) }
  }

  test('hides the cart until the outcome is known', async () => {
    await postWithoutReply()

    expect(screen.getByText('Checking your last sale')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /^Charge/ })).toBeNull()
  })

  test('returns to the cart when the sale was not posted', async () => {
    const { api } = await postWithoutReply()

    api.restoreRoute('GET /documents/{id}')
    await advanceTime(6000)

    expect(await screen.findByText(/It is safe to post it now/)).toBeOnTheScreen()
  })

  test('empties the cart after a restart when the sale was posted', async () => {
    const firstLaunch = await postWithoutReply()
    const postedSale = {
      ...firstLaunch.sale,
      status: 'posted',
      postedAt: firstLaunch.sale.recordedAt,
    }

    await restartApp(firstLaunch, '/sale', {
      arrange: ({ api }) => api.state.documents.push(postedSale),
    })

    expect(await screen.findByText(/^Sale posted/)).toBeOnTheScreen()
    expect(getButton('Charge $0.00')).toBeDisabled()
  })
})
