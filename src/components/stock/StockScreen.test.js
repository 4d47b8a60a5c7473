import { screen } from '@testing-library/react-native'
import { getProductId } from '@/dev/testing/catalogRecords'
import { pressButton, renderApp } from '@/dev/testing/renderApp'

const CHEDDAR_ID = getProductId('Aged cheddar')
const TART_ID = getProductId('Almond tart')

test('starts on the low-stock filter that the route asks for', async () => {
  function arrange({ api }) {
    api.state.stockLevels.find(({ productId }) => productId === TART_ID).isLow = true
  }

  await renderApp('/stock?isLow=true', { arrange })

  expect(await screen.findByRole('button', { name: 'Almond tart' })).toHaveTextContent(/Low/)
  expect(screen.queryByText('Aged cheddar')).toBeNull()
})

test('opens the document of a movement', async () => {
  const { api, getPathname } = await renderApp(`/stock/movements?productId=${CHEDDAR_ID}`)

  await pressButton('39.8 kg left')

  expect(getPathname()).toBe(`/documents/${api.state.stockMovements[0].documentId}`)
})
