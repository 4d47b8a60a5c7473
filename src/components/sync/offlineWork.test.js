import { screen } from '@testing-library/react-native'
import { getButton, pressButton, restartApp, setIsOnline, typeText } from '@/dev/testing/renderApp'
import {
  addProduct,
  chooseCustomer,
  listCreatedDocuments,
  renderCart,
} from '@/dev/testing/saleSteps'

const OFFLINE = { arrange: ({ services }) => services.connectivity.setIsOnline(false) }

async function saveDraftOffline() {
  const view = await renderCart()
  await setIsOnline(view.services, false)
  await pressButton('Save draft')
  return view
}

describe('after a restart without a connection', () => {
  test('the cart still has its lines', async () => {
    await restartApp(await renderCart(), '/sale', OFFLINE)

    expect(getButton('Charge $26.40')).toBeOnTheScreen()
  })

  test('search, customers and their prices work', async () => {
    await restartApp(await renderCart(), '/sale', OFFLINE)

    await addProduct('Whole milk')
    await pressButton('Cart, 2 items')
    await chooseCustomer('Café Lumen')

    expect(screen.getAllByText('Customer price')).toHaveLength(2)
  })
})

test('a customer who was added offline is created before their draft', async () => {
  const { api, services } = await renderCart()
  await setIsOnline(services, false)
  await chooseCustomer('New customer')
  await typeText('Name', 'Quay Bakery')
  await pressButton('Save')
  await pressButton('Save draft')

  await setIsOnline(services, true)

  expect(api.state.documents[0].contactName).toBe('Quay Bakery')
})

describe('the Sync screen', () => {
  async function openRefusedDraft() {
    const { api, services } = await saveDraftOffline()
    api.refuseRoute('POST /documents', 409, 'inactive_record', { name: 'Espresso beans' })
    await setIsOnline(services, true)
    await pressButton('1 change couldn’t be synced')
    api.restoreRoute('POST /documents')
    return api
  }

  test('lists a waiting draft', async () => {
    await saveDraftOffline()

    await pressButton('Offline · 1 waiting to sync')

    expect(screen.getByText('Sale draft')).toBeOnTheScreen()
  })

  test('gives the reason for a refusal', async () => {
    await openRefusedDraft()

    expect(screen.getByText('Espresso beans is no longer active.')).toBeOnTheScreen()
  })

  test('Retry sends a refused item again', async () => {
    const api = await openRefusedDraft()

    await pressButton('Retry')

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen()
    expect(listCreatedDocuments(api)).toHaveLength(2)
  })

  test('Discard removes a refused item after a confirmation', async () => {
    const api = await openRefusedDraft()

    await pressButton('Discard')
    await screen.findByText('Discard this change?')
    await pressButton('Discard')

    expect(screen.getByText('Everything is synced')).toBeOnTheScreen()
    expect(listCreatedDocuments(api)).toHaveLength(1)
  })
})

describe('on a shared phone', () => {
  async function requestSignOut() {
    const view = await restartApp(await saveDraftOffline(), '/account', OFFLINE)
    await pressButton(/Sign out/)
    return view
  }

  async function expireToken() {
    const view = await saveDraftOffline()
    view.api.refuseRoute('POST /documents', 401, 'invalid_token')
    await setIsOnline(view.services, true)
    await screen.findByLabelText('Password')
    view.api.restoreRoute('POST /documents')
    return view
  }

  test('signing out warns about unsynced work', async () => {
    await requestSignOut()

    expect(screen.getByText('1 change isn’t synced yet')).toBeOnTheScreen()
  })

  test('signing out leaves no name of a product, customer or business on the phone', async () => {
    const { keyValueStore } = (await requestSignOut()).services

    await pressButton('Sign out anyway')

    const storedText = keyValueStore.listKeys().map(keyValueStore.getItem).join()
    expect(storedText).not.toMatch(/Espresso|Lumen|Harbor/)
  })

  test('unsynced work is sent when its member signs in after an expired token', async () => {
    const { api } = await expireToken()

    await typeText('Email', 'admin@example.com')
    await typeText('Password', 'any password')
    await pressButton('Sign in')
    await screen.findAllByText('Home')

    expect(api.state.documents[0].lines).toMatchObject([{ productName: 'Espresso beans 1 kg' }])
  })

  test('another member neither sees nor sends unsynced work', async () => {
    const { api } = await restartApp(await expireToken(), '/sync', { role: 'manager' })

    expect(screen.getByText('Everything is synced')).toBeOnTheScreen()
    expect(listCreatedDocuments(api)).toEqual([])
  })

  test('another member starts with an empty cart', async () => {
    await restartApp(await renderCart(), '/sale', { role: 'manager' })

    expect(await screen.findByRole('button', { name: 'Charge $0.00' })).toBeOnTheScreen()
  })
})
