import { screen } from '@testing-library/react-native'
import { findByName } from '@/dev/testing/catalogRecords'
import { getButton, pressButton, typeText } from '@/dev/testing/renderApp'
import {
  addProduct,
  chooseCustomer,
  listCreatedDocuments,
  postCashSale,
  renderCart,
  SALE_POST_ROUTE,
} from '@/dev/testing/saleSteps'
import { Button } from '@/src/components/common'

async function editLine(label, text) {
  await pressButton(/^Quantity of/)
  await typeText(label, text)
  await pressButton('Save')
}

describe('prices', () => {
  test('choosing a customer reprices the line and names the source', async () => {
    await renderCart()

    await chooseCustomer('Café Lumen')

    expect(screen.getByText('Customer price')).toBeOnTheScreen()
    expect(getButton('Charge $24.20')).toBeOnTheScreen()
  })

  test('crediting an agent applies their price', async () => {
    await renderCart()
    await pressButton('Item')
    await addProduct('Olive oil')
    await pressButton('Cart, 2 items')

    await pressButton('More actions')
    await pressButton(/^Agent/)
    await pressButton(/Jonas Berg/)

    expect(screen.getByText('Agent price')).toBeOnTheScreen()
    expect(getButton('Charge $41.25')).toBeOnTheScreen()
  })

  test('a date before the customer’s price started restores the base price', async () => {
    const DatePicker = ({ onSelect }) => (
      <Button label="Pick" onPress={() => onSelect(new Date(2026, 0, 5))} />
    )
    await renderCart({ DatePicker })
    await chooseCustomer('Café Lumen')

    await pressButton('More actions')
    await pressButton(/^Date/)
    await pressButton('Pick')

    expect(getButton('Charge $26.40')).toBeOnTheScreen()
  })

  test('tax-inclusive prices add nothing to the total', async () => {
    await renderCart({
      arrange: ({ api }) => Object.assign(api.state.business, { pricesIncludeTax: true }),
    })

    expect(screen.getByText('Includes tax 10%')).toBeOnTheScreen()
    expect(getButton('Charge $24.00')).toBeOnTheScreen()
  })

  test.each([
    ['Quantity', '1.5', { quantity: '1.5' }],
    ['Price', '20', { quantity: '1', unitPrice: '20' }],
    ['Discount', '10', { quantity: '1', discountPercent: '10' }],
  ])('a change to %s is the only one sent for the line', async (label, text, expectedFields) => {
    const { api } = await renderCart()

    await editLine(label, text)
    await postCashSale()

    const expectedLine = { productId: expect.any(String), ...expectedFields }
    expect(listCreatedDocuments(api)[0].lines).toEqual([expectedLine])
  })

  test('a line can be sold without tax', async () => {
    await renderCart()

    await pressButton(/^Quantity of/)
    await pressButton(/^Tax:/)
    await pressButton('No tax')
    await pressButton('Save')

    expect(getButton('Charge $24.00')).toBeOnTheScreen()
  })

  test('a member without canOverridePrice gets no price or discount controls', async () => {
    await renderCart({ role: 'agent' })

    await pressButton(/^Quantity of/)

    expect(screen.queryByLabelText(/^(Price|Discount|Tax)/)).toBeNull()
    expect(screen.queryByRole('button', { name: 'Discount' })).toBeNull()
  })
})

describe('a discount on the sale', () => {
  async function applyDiscount(kind, label, text) {
    await pressButton('Discount')
    await pressButton(kind, 'tab')
    await typeText(label, text)
    await pressButton('Apply')
  }

  test.each([
    ['An amount', 'Amount off', 'Charge $22.00'],
    ['A percentage', 'Percent off', 'Charge $25.34'],
  ])('as "%s" lowers the total before tax', async (kind, label, expectedLabel) => {
    await renderCart()

    await applyDiscount(kind, label, '4')

    expect(getButton(expectedLabel)).toBeOnTheScreen()
  })

  test('is refused above the amount of the lines', async () => {
    await renderCart()

    await applyDiscount('An amount', 'Amount off', '24.01')

    expect(screen.getByText('The discount is more than the items cost.')).toBeOnTheScreen()
  })

  test('does not pass to the next sale after the last line is removed', async () => {
    await renderCart()
    await applyDiscount('An amount', 'Amount off', '1')
    await pressButton(/^One less/)

    await pressButton('Add items')
    await addProduct('Baguette')

    expect(getButton('Charge $3.52')).toBeOnTheScreen()
  })

  test('blocks Charge once the lines fall below it', async () => {
    await renderCart()
    await applyDiscount('An amount', 'Amount off', '20')

    await editLine('Quantity', '0.5')

    expect(getButton(/^Charge/)).toBeDisabled()
  })
})

test('decreasing the last unit empties the cart', async () => {
  await renderCart()

  await pressButton(/^One less/)

  expect(screen.getByText('The cart is empty')).toBeOnTheScreen()
})

describe('a refused post', () => {
  test.each([
    ['price_override_forbidden', { field: 'lines.0.unitPrice' }, /don’t have the right/],
    ['price_override_forbidden', { field: 'fixedDiscount' }, /don’t have the right/],
    ['inactive_record', { field: 'lines.0.productId', name: 'Beans' }, /Beans is no longer/],
    ['inactive_record', { field: 'contactId', name: 'Lumen' }, /Lumen is no longer/],
    ['inactive_record', { field: 'agentId', name: 'Jonas' }, /Jonas is no longer/],
    ['inactive_record', { field: 'warehouseId', name: 'Cellar' }, /Cellar is no longer/],
    ['period_locked', { field: 'date', lockDate: '2027-02-28' }, /locked up to 28 Feb 2027/],
    ['total_changed', { total: '30.00' }, /Prices have changed/],
  ])('shows %s %j beside its line or field', async (code, details, expectedMessage) => {
    const { api } = await renderCart()
    api.refuseRoute(SALE_POST_ROUTE, 409, code, details)

    await postCashSale()

    expect(screen.getByText(/Check what is marked below/)).toBeOnTheScreen()
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
  })

  test('shows the new total after total_changed', async () => {
    const { api } = await renderCart()
    api.refuseRoute(SALE_POST_ROUTE, 409, 'total_changed', { total: '33.00' })
    findByName(api.state.products, 'Espresso beans 1 kg').basePrice = '30.00'
    api.state.revision += 1

    await postCashSale()

    expect(getButton('Charge $33.00')).toBeOnTheScreen()
  })

  async function postWithShortage() {
    const { api } = await renderCart()
    const productId = findByName(api.state.products, 'Espresso beans 1 kg').id
    const [warehouseId] = api.state.posUnits[0].warehouseIds
    const shortages = [{ productId, warehouseId, availableQuantity: '2.000' }]
    api.refuseRoute(SALE_POST_ROUTE, 409, 'insufficient_stock', { shortages })
    api.disconnectRoute('GET /stock-levels/quantities')
    await editLine('Quantity', '3')
    await postCashSale()
  }

  test('offers the quantity that is in stock', async () => {
    await postWithShortage()

    await pressButton('Change to 2')

    expect(getButton('Charge $52.80')).toBeOnTheScreen()
    expect(screen.queryByText(/Not enough stock/)).toBeNull()
  })

  test('offers a purchase from Add stock', async () => {
    await postWithShortage()

    await pressButton('Add stock')

    expect(getButton(/Record a purchase/)).toBeOnTheScreen()
  })

  test('can be kept as a new sale when another phone posted the draft', async () => {
    const { api } = await renderCart()
    api.refuseRoute(SALE_POST_ROUTE, 409, 'document_not_draft')
    await postCashSale()
    api.restoreRoute(SALE_POST_ROUTE)

    await pressButton('Keep as a new sale')
    await postCashSale()

    const [refusedSale, newSale] = api.listBodies(SALE_POST_ROUTE)
    expect(newSale.id).not.toBe(refusedSale.id)
  })
})
