import { screen } from '@testing-library/react-native'
import session from '@/dev/fake-api/fixtures/session.json'
import { pressButton, renderApp, typeText } from '@/dev/testing/renderApp'

const [pos] = session.reply.posUnits

describe('day', () => {
  test('opens from the list of stores', async () => {
    await renderApp('/pos')

    await pressButton(new RegExp(pos.name))

    expect(await screen.findByText('Cash drawer')).toBeOnTheScreen()
  })

  test('requests the previous day', async () => {
    const { api } = await renderApp(`/pos/${pos.id}`)

    await pressButton('Previous day')

    expect(api.getLastRequest('GET /pos/{id}/day').query.date).toBe('2027-03-14')
  })

  test('cannot step past today', async () => {
    await renderApp(`/pos/${pos.id}`)

    expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled()
  })

  test('redirects a store outside the scope to the list', async () => {
    const { getPathname } = await renderApp(`/pos/${crypto.randomUUID()}`)

    expect(getPathname()).toBe('/pos')
  })
})

describe('settings', () => {
  test('lists a new store', async () => {
    await renderApp('/settings/stores')

    await pressButton('New store')
    await typeText('Name', 'Airport')
    await pressButton('Save')

    expect(await screen.findByText('Airport')).toBeOnTheScreen()
  })

  test('explains why a store with stock cannot be deactivated', async () => {
    const { api } = await renderApp(`/settings/stores/edit?id=${pos.id}`)
    api.refuseRoute('PATCH /pos/{id}', 409, 'holds_stock', { field: 'active', count: 3 })

    await pressButton('Save')

    expect(screen.getByText(/3 products are still in stock here/)).toBeOnTheScreen()
  })
})
