import { screen } from '@testing-library/react-native'
import { findByName, getContactId, getProductId } from '@/dev/testing/catalogRecords'
import {
  addDraft,
  addPostedDocument,
  buildLine,
  DOCUMENT_ID,
  getSavedContent,
  renderEditor,
  SHOP_FLOOR_ID,
} from '@/dev/testing/documents'
import { pressButton, setIsOnline, typeText } from '@/dev/testing/renderApp'
import { scanBarcode } from '@/dev/testing/scanBarcode'

const SUPPLIER_ID = getContactId('Highland Roasters')
// Its cost is 14.20 and its tax is 10%.
const ESPRESSO_ID = getProductId('Espresso beans 1 kg')

describe('a purchase', () => {
  const renderPurchase = (options) =>
    renderEditor({ type: 'purchase', contactId: SUPPLIER_ID, productId: ESPRESSO_ID }, options)

  test('starts a line at the cost of the latest stock receipt', async () => {
    function arrange({ api: { state } }) {
      const level = { productId: ESPRESSO_ID, warehouseId: SHOP_FLOOR_ID, receiptUnitCost: '20.00' }
      state.stockLevels = [{ ...state.stockLevels[0], ...level }]
    }

    await renderPurchase({ arrange })

    expect(await screen.findByText('Post $22.00')).toBeOnTheScreen()
  })

  test('totals a typed quantity, cost and discount', async () => {
    await renderPurchase()
    await pressButton(/^Quantity of Espresso/)
    await typeText('Quantity', '2,5')
    await typeText('Unit cost', '40')
    await typeText('Discount', '10')

    await pressButton('Done')

    expect(screen.getByText('Post $99.00')).toBeOnTheScreen()
  })

  test('shows the tax rate of a line after that rate is deactivated', async () => {
    function arrange({ api }) {
      findByName(api.state.taxRates, 'Food').active = false
    }
    await renderPurchase({ arrange })

    await pressButton(/^Quantity of Espresso/)

    expect(screen.getByLabelText('Tax: Food · 10%')).toBeOnTheScreen()
  })

  test('adds a scanned product to its existing line', async () => {
    await renderPurchase()
    await pressButton('Scan')

    await scanBarcode('2000000000101')
    await pressButton('Done')

    expect(screen.getByLabelText('Quantity of Espresso beans 1 kg: 2')).toBeOnTheScreen()
  })

  test('gives the second method of a split payment the remainder', async () => {
    const { api } = await renderPurchase()
    await pressButton('Cash', 'tab')
    await pressButton('Card')
    await typeText('Cash amount', '5')

    await pressButton(/^Post/)

    expect(getSavedContent(api).tenders).toEqual([
      { method: 'cash', amount: '5' },
      { method: 'card', amount: '10.62' },
    ])
  })

  test('shows an error beside an amount with three decimal places', async () => {
    await renderPurchase()
    await pressButton('Cash', 'tab')
    await typeText('Amount', '1.005')

    await pressButton('Save draft')

    expect(screen.getByText('Use at most 2 decimal places.')).toBeOnTheScreen()
  })

  test('saves nothing when Post is pressed on an empty form', async () => {
    const { api } = await renderEditor({ type: 'purchase' })

    await pressButton('Post')

    expect(screen.getByText('Add at least one item.')).toBeOnTheScreen()
    expect(api.listRequests('POST /documents')).toEqual([])
  })

  test.each([
    ['lines.0.productId', 'inactive_record', 'Espresso is no longer active.'],
    ['lines.0.taxRateId', 'inactive_record', 'Espresso is no longer active.'],
    ['contactId', 'inactive_record', 'Espresso is no longer active.'],
    ['warehouseId', 'inactive_record', 'Espresso is no longer active.'],
    ['posId', 'inactive_record', 'Espresso is no longer active.'],
    ['date', 'period_locked', 'The books are locked up to 28 Feb 2027.'],
    ['fixedDiscount', 'discount_exceeds_amount', 'The discount is more than the items cost.'],
  ])('shows a refusal of %s', async (field, code, expectedMessage) => {
    const { api } = await renderPurchase()
    const details = { field, name: 'Espresso', lockDate: '2027-02-28' }
    api.refuseRoute('POST /documents/{id}/post', 409, code, details)

    await pressButton(/^Post/)

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
  })

  test('asks before unsaved changes are discarded', async () => {
    await renderPurchase()
    await pressButton(/^One more/)

    await pressButton('Close')

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
  })

  test('closes without a confirmation after an offline post has queued the draft', async () => {
    const { services, getPathname } = await renderPurchase()
    await pressButton(/^One more/)
    await setIsOnline(services, false)
    await pressButton(/^Post/)
    await screen.findByText(/^Posting needs a connection/)

    await pressButton('Close')

    expect(getPathname()).toBe('/')
  })
})

describe('a saved draft', () => {
  const PURCHASE = { type: 'purchase', lines: [buildLine('Baguette', '2', { unitPrice: '1.00' })] }
  const renderDraft = (addDocument) =>
    renderEditor({ draftId: DOCUMENT_ID }, { arrange: ({ api }) => addDocument(api, PURCHASE) })

  test('is updated at the version that was read', async () => {
    const { api } = await renderDraft(addDraft)
    await pressButton('One more Baguette')

    await pressButton('Save draft')

    expect(getSavedContent(api)).toMatchObject({ version: 1, lines: [{ quantity: '3' }] })
  })

  test('is deleted after one confirmation although it has changes', async () => {
    const { getPathname } = await renderDraft(addDraft)
    await pressButton('One more Baguette')
    await pressButton('Delete draft')

    await pressButton('Delete draft')

    expect(getPathname()).toBe('/')
  })

  test('opens as a document once it has been posted', async () => {
    const { getPathname } = await renderDraft(addPostedDocument)

    await screen.findByText('Posted')

    expect(getPathname()).toBe(`/documents/${DOCUMENT_ID}`)
  })
})

describe('a return', () => {
  const CARD_PAYMENT = { tenders: [{ method: 'card', amount: '30.00' }] }

  function renderReturn(saleFields) {
    const lines = [buildLine('Baguette', '3', { unitPrice: '10.00' })]
    const arrange = ({ api }) => addPostedDocument(api, { type: 'sale', lines, ...saleFields })
    return renderEditor({ type: 'sale_return', originalId: DOCUMENT_ID }, { arrange })
  }

  test('is refunded by the method of its sale', async () => {
    const { api } = await renderReturn(CARD_PAYMENT)
    await pressButton('One more Baguette')

    await pressButton('Post $10.00')

    expect(getSavedContent(api).tenders).toEqual([{ method: 'card', amount: '10.00' }])
  })

  test('pays nothing out for a sale on credit', async () => {
    const { api } = await renderReturn({ contactId: getContactId('Café Lumen') })
    await pressButton('Return everything')

    await pressButton('Post $30.00')

    expect(getSavedContent(api).tenders).toEqual([])
  })

  test('shows the limit beside a quantity above the returnable one', async () => {
    await renderReturn(CARD_PAYMENT)
    await pressButton('Quantity of Baguette: 0')
    await typeText('Quantity', '4')

    await pressButton('Done')

    expect(screen.getByText('Only 3 can still be returned.')).toBeOnTheScreen()
  })

  test('must refund a walk-in customer in full', async () => {
    await renderReturn(CARD_PAYMENT)
    await pressButton('Return everything')
    await typeText('Amount', '20')

    await pressButton(/^Post/)

    expect(screen.getByText(/the whole amount must be paid/)).toBeOnTheScreen()
  })
})
