import { screen } from '@testing-library/react-native'
import { pressButton, renderApp, typeText } from '@/dev/testing/renderApp'

async function submitCredentials() {
  await typeText('Email', 'nora@example.com')
  await typeText('Password', 'correct horse')
  await pressButton('Sign in')
}

test('opens Home after a successful sign-in', async () => {
  const { getPathname } = await renderApp('/sign-in', { role: null })

  await submitCredentials()

  expect(getPathname()).toBe('/')
})

test('shows a message and keeps the input when the password is wrong', async () => {
  const { api } = await renderApp('/sign-in', { role: null })
  api.refuseRoute('POST /auth/login', 401, 'invalid_credentials')

  await submitCredentials()

  expect(screen.getByText('That email and password don’t match.')).toBeOnTheScreen()
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('nora@example.com')
})

test('shows a retry message when the server is unreachable', async () => {
  const { api } = await renderApp('/sign-in', { role: null })
  api.disconnectRoute('POST /auth/login')

  await submitCredentials()

  expect(screen.getByText(/The server can’t be reached/)).toBeOnTheScreen()
})

test('returns to sign-in when the token is revoked', async () => {
  await renderApp('/more', {
    arrange: ({ api }) => api.refuseRoute('GET /auth/session', 401, 'invalid_token'),
  })

  expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen()
})
