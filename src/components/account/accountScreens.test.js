import { screen } from '@testing-library/react-native'
import { pressButton, renderApp, typeText } from '@/dev/testing/renderApp'
import { createMemberStorage } from '@/src/offline/storage'

describe('account', () => {
  test.each(['admin', 'manager', 'agent', 'employee'])('opens for the role %s', async (role) => {
    await renderApp('/account', { role })

    expect(screen.getByText(`${role}@example.com`)).toBeOnTheScreen()
  })

  test('shows a changed name', async () => {
    await renderApp('/account')
    await pressButton('Change name')
    await typeText('Your name', 'Nora Berg')

    await pressButton('Save')

    expect(await screen.findByText('Nora Berg')).toBeOnTheScreen()
  })

  test('deletes the token on signing out', async () => {
    const { services } = await renderApp('/account')

    await pressButton('Sign out')

    await expect(services.tokenStore.getToken()).resolves.toBeNull()
  })
})

describe('change password', () => {
  async function submitPasswords() {
    await typeText('Current password', 'old password')
    await typeText('New password', ' correct horse ')
    await pressButton('Save password')
  }

  test('sends both passwords untrimmed', async () => {
    const { api } = await renderApp('/account/password')

    await submitPasswords()

    expect(api.listRequests('POST /auth/password')[0].body).toEqual({
      currentPassword: 'old password',
      newPassword: ' correct horse ',
    })
  })

  test('explains a wrong current password', async () => {
    const { api } = await renderApp('/account/password')
    api.refuseRoute('POST /auth/password', 422, 'incorrect_password', { field: 'currentPassword' })

    await submitPasswords()

    expect(screen.getByText('That password isn’t right.')).toBeOnTheScreen()
  })
})

describe('delete account', () => {
  async function requestDeletion(answer) {
    await typeText('Password', 'correct horse')
    await pressButton('Delete my account')
    await pressButton(answer)
  }

  test('returns to sign-in', async () => {
    const { getPathname } = await renderApp('/account/delete', { role: 'agent' })

    await requestDeletion('Delete for good')

    expect(getPathname()).toBe('/sign-in')
  })

  test('removes the data of the member from the phone', async () => {
    const { api, services } = await renderApp('/account/delete', { role: 'agent' })
    const memberId = api.state.member.id
    createMemberStorage(services.keyValueStore, memberId).write('position', { latitude: 51.45 })

    await requestDeletion('Delete for good')

    expect(services.keyValueStore.listKeys().filter((key) => key.includes(memberId))).toEqual([])
  })

  test('sends nothing when the confirmation is cancelled', async () => {
    const { api } = await renderApp('/account/delete')

    await requestDeletion('Cancel')

    expect(api.listRequests('POST /auth/account/delete')).toEqual([])
  })

  test('explains the refusal for the last admin', async () => {
    const { api } = await renderApp('/account/delete')
    api.refuseRoute('POST /auth/account/delete', 409, 'last_admin')

    await requestDeletion('Delete for good')

    expect(screen.getByText('The business needs at least one active admin.')).toBeOnTheScreen()
  })
})

describe('about', () => {
  test('shows that the server is connected', async () => {
    await renderApp('/account/about')

    expect(await screen.findByText('Connected')).toBeOnTheScreen()
  })

  test('shows that the server is unreachable', async () => {
    await renderApp('/account/about', { arrange: ({ api }) => api.disconnectRoute('GET /health') })

    expect(await screen.findByText('Not reachable')).toBeOnTheScreen()
  })
})
