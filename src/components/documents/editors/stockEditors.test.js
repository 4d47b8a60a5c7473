import { screen } from '@testing-library/react-native'
import { getProductId } from '@/dev/testing/catalogRecords'
import {
  BACK_ROOM_ID,
  getSavedContent,
  pickProduct,
  refuseForShortage,
  renderEditor,
  RIVERSIDE,
  SHOP_FLOOR_ID,
} from '@/dev/testing/documents'
import { pressButton, typeText } from '@/dev/testing/renderApp'

const productId = getProductId('Baguette')

describe('a transfer', () => {
  const renderTransfer = () =>
    renderEditor({ type: 'transfer', productId, destinationWarehouseId: BACK_ROOM_ID })

  async function postWithShortage() {
    const { api } = await renderTransfer()
    refuseForShortage(api, 'POST /documents/{id}/post', 'Baguette', '1.000')
    await pressButton('One more Baguette')
    await pressButton('Post')
  }

  test('starts from another warehouse than the destination of its link', async () => {
    await renderEditor({ type: 'transfer', destinationWarehouseId: SHOP_FLOOR_ID })

    expect(await screen.findByLabelText('From: Back room')).toBeOnTheScreen()
  })

  test('names only the POS of a destination outside the scope', async () => {
    const destinations = { items: [{ id: RIVERSIDE.id, name: 'Riverside' }], nextCursor: null }
    const arrange = ({ api }) => api.setHandler('GET /pos/destinations', () => destinations)
    const { api } = await renderEditor(
      { type: 'transfer', productId },
      { role: 'manager', arrange },
    )
    await pressButton('To: Choose')
    await pressButton(/^Riverside/)

    await pressButton('Post')

    expect(getSavedContent(api)).toMatchObject({
      destinationPosId: RIVERSIDE.id,
      destinationWarehouseId: null,
    })
  })

  test('shows a same-warehouse refusal beside the destination', async () => {
    const { api } = await renderTransfer()
    api.refuseRoute('POST /documents', 422, 'same_warehouse', { field: 'destinationWarehouseId' })

    await pressButton('Post')

    expect(screen.getByText(/^Choose a different warehouse/)).toBeOnTheScreen()
  })

  test('shows a shortage beside its line', async () => {
    await postWithShortage()

    expect(screen.getByText('Only 1 in Shop floor')).toBeOnTheScreen()
  })

  test('clears the refusal when the line is changed to the available quantity', async () => {
    await postWithShortage()

    await pressButton('Change to 1')

    expect(screen.queryAllByText(/Only 1|Not enough stock/)).toEqual([])
  })

  test('redirects an agent to Home', async () => {
    const { getPathname } = await renderEditor({ type: 'transfer' }, { role: 'agent' })

    await screen.findByText('Sell')

    expect(getPathname()).toBe('/')
  })
})

describe('an adjustment', () => {
  test('turns its lines outbound when the reason becomes damage', async () => {
    const { api } = await renderEditor({ type: 'adjustment', reason: 'opening', productId })
    await pressButton('Damage', 'tab')

    await pressButton('Post')

    expect(getSavedContent(api)).toMatchObject({ reason: 'damage', lines: [{ direction: 'out' }] })
  })

  test('sends the typed unit cost of opening stock', async () => {
    const { api } = await renderEditor({ type: 'adjustment', reason: 'opening' })
    await pickProduct('Baguette')
    await typeText('Unit cost', '1.25')
    await pressButton('Done')

    await pressButton('Post')

    expect(getSavedContent(api).lines).toMatchObject([{ direction: 'in', unitPrice: '1.25' }])
  })

  test('does not offer a service', async () => {
    await renderEditor({ type: 'adjustment' })
    await pressButton('Add item')

    await typeText('Name, SKU or barcode', 'Gift wrapping')

    expect(screen.getByText('No matches')).toBeOnTheScreen()
  })
})

describe('manufacturing', () => {
  test('sends an ingredient as outbound and the product as inbound', async () => {
    const { api } = await renderEditor({ type: 'manufacturing', productId })
    await pickProduct('Bread flour', 'Add ingredient')
    await pressButton('Done')

    await pressButton('Post')

    expect(getSavedContent(api).lines).toMatchObject([
      { productId, direction: 'in' },
      { productId: getProductId('Bread flour'), direction: 'out' },
    ])
  })

  test('asks for an ingredient when it has only a product', async () => {
    await renderEditor({ type: 'manufacturing', productId })

    await pressButton('Post')

    expect(screen.getByText('Add at least one item used and one item made.')).toBeOnTheScreen()
  })
})
