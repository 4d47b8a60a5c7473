import { fireEvent, screen } from '@testing-library/react-native'
import { findByName, getProductId } from '@/dev/testing/catalogRecords'
import { advanceTime, pressButton, renderApp, typeText } from '@/dev/testing/renderApp'
import { scanBarcode } from '@/dev/testing/scanBarcode'

const CHEDDAR_ID = getProductId('Aged cheddar')
const CHEDDAR_URL = `/catalog/products/${CHEDDAR_ID}`
const FORM_URL = '/catalog/edit/product'

function deactivateCheddar({ api }) {
  findByName(api.state.products, 'Aged cheddar').active = false
}

describe('product list', () => {
  test('finds a product by its SKU', async () => {
    await renderApp('/catalog')

    await typeText('Name, SKU or barcode', 'pan-118')

    expect(screen.getByText('Wildflower honey')).toBeOnTheScreen()
    expect(screen.queryByText('Aged cheddar')).toBeNull()
  })

  test('filters by category', async () => {
    await renderApp('/catalog')

    await pressButton('Gifts')

    expect(screen.getByText('Canvas tote bag')).toBeOnTheScreen()
    expect(screen.queryByText('Aged cheddar')).toBeNull()
  })

  test('lists an inactive product under its own filter', async () => {
    await renderApp('/catalog', { arrange: deactivateCheddar })
    expect(screen.queryByText('Aged cheddar')).toBeNull()

    await pressButton('Inactive')

    expect(screen.getByText('Aged cheddar')).toBeOnTheScreen()
  })

  test('opens a scanned product', async () => {
    const { getPathname } = await renderApp('/catalog')
    await pressButton('Scan a barcode')

    await scanBarcode('2000000000132')

    expect(getPathname()).toBe(CHEDDAR_URL)
  })

  test('offers Retry when the catalog fails to load', async () => {
    const arrange = ({ api }) => api.disconnectRoute('GET /catalog/changes')
    const { api } = await renderApp('/catalog', { arrange })
    await advanceTime(3000)
    api.restoreRoute('GET /catalog/changes')

    await pressButton('Retry')

    expect(await screen.findByText('Aged cheddar')).toBeOnTheScreen()
  })
})

describe('product detail', () => {
  test('calculates the margin from the average cost of all warehouses', async () => {
    await renderApp(CHEDDAR_URL)

    expect(await screen.findByText('$12.86')).toBeOnTheScreen()
    expect(screen.getByText('38.8%')).toBeOnTheScreen()
  })

  test('offers a manager no editing', async () => {
    await renderApp(CHEDDAR_URL, { role: 'manager' })

    await screen.findByText('$21.00')

    expect(screen.queryByRole('button', { name: /Edit|More actions|Add price/ })).toBeNull()
  })

  test('says that a product with documents was deactivated instead of deleted', async () => {
    const { api } = await renderApp(CHEDDAR_URL)
    api.setHandler('DELETE /products/{id}', () => ({ outcome: 'deactivated' }))
    await pressButton('More actions')
    await pressButton('Delete')

    await pressButton('Delete')

    expect(screen.getByText(/is on documents, so it was made inactive/)).toBeOnTheScreen()
  })

  test('reactivates an inactive product', async () => {
    await renderApp(CHEDDAR_URL, { arrange: deactivateCheddar })

    await pressButton('Reactivate')

    expect(screen.queryByText('Inactive')).toBeNull()
  })

  test('explains an unknown id', async () => {
    await renderApp('/catalog/products/unknown')

    expect(await screen.findByText(/This no longer exists/)).toBeOnTheScreen()
  })
})

describe('product form', () => {
  async function submitNewProduct(textsByLabel) {
    for (const entry of Object.entries({ Name: 'Oat milk', Price: '3,50', ...textsByLabel })) {
      await typeText(...entry)
    }
    await pressButton('Add product')
  }

  const getCreatedProduct = (api) => api.listRequests('POST /products')[0].body

  test('sends the opening stock with a new product', async () => {
    const { api } = await renderApp(FORM_URL)

    await submitNewProduct({ Cost: '2', 'Opening stock': '24' })

    expect(getCreatedProduct(api)).toMatchObject({
      name: 'Oat milk',
      basePrice: '3.5',
      cost: '2',
      openingStock: { warehouseId: api.state.posUnits[0].warehouseIds[0], quantity: '24' },
    })
  })

  test('requires a cost for opening stock', async () => {
    const { api } = await renderApp(FORM_URL)

    await submitNewProduct({ 'Opening stock': '24' })

    expect(screen.getByText('This is required.')).toBeOnTheScreen()
    expect(api.listRequests('POST /products')).toEqual([])
  })

  test('ignores the opening stock of a product that became a service', async () => {
    const { api } = await renderApp(FORM_URL)
    await typeText('Opening stock', '24')
    await pressButton('Service', 'tab')

    await submitNewProduct()

    expect(getCreatedProduct(api)).not.toHaveProperty('openingStock')
  })

  test('preselects the most used tax rate', async () => {
    await renderApp(FORM_URL)

    expect(await screen.findByLabelText('Tax rate: Food · 10%')).toBeOnTheScreen()
  })

  test('completes the category from a suggestion', async () => {
    await renderApp(FORM_URL)
    await typeText('Category', 'tea')

    fireEvent.press(screen.getByRole('button', { name: 'Coffee and tea' }))

    expect(screen.getByLabelText('Category')).toHaveDisplayValue('Coffee and tea')
  })

  test('fills in a scanned barcode', async () => {
    await renderApp(FORM_URL)
    await pressButton('Scan a barcode')

    await scanBarcode('4006381333931')

    expect(screen.getByLabelText('Barcode')).toHaveDisplayValue('4006381333931')
  })

  test('shows a duplicate SKU beside its field and keeps the input', async () => {
    const { api } = await renderApp(FORM_URL)
    api.refuseRoute('POST /products', 409, 'duplicate_value', { field: 'sku' })

    await submitNewProduct({ SKU: 'COF-101' })

    expect(screen.getByText('Another product has this SKU.')).toBeOnTheScreen()
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Oat milk')
  })

  test('keeps the other fields when a price changes', async () => {
    const { api } = await renderApp(`${FORM_URL}?id=${CHEDDAR_ID}`)
    await typeText('Price', '22')

    await pressButton('Save')

    expect(api.listRequests('PATCH /products/{id}')[0].body).toMatchObject({
      basePrice: '22',
      cost: '12.8',
      sku: 'DAI-132',
      reorderLevel: '21',
    })
  })

  test('duplicates a product without its codes', async () => {
    const { api } = await renderApp(`${FORM_URL}?duplicateId=${CHEDDAR_ID}`)

    await submitNewProduct()

    expect(getCreatedProduct(api)).toMatchObject({ category: 'Dairy', sku: null, barcode: null })
  })

  test('redirects a manager to Home', async () => {
    const { getPathname } = await renderApp(FORM_URL, { role: 'manager' })

    expect(getPathname()).toBe('/')
  })
})
