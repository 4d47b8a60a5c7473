import { screen } from '@testing-library/react-native'
import { advanceTime, pressButton, renderApp, typeText } from '@/dev/testing/renderApp'

const GERMAN_LOCALE = {
  currency: 'EUR',
  decimalSeparator: ',',
  groupSeparator: '.',
  timeZone: 'Europe/Berlin',
}

const renderGuestScreen = (url, options) => renderApp(url, { role: null, ...options })

describe('sign-in', () => {
  async function submitCredentials() {
    await typeText('Email', 'nora@example.com')
    await typeText('Password', 'correct horse')
    await pressButton('Sign in')
  }

  function expectMessageWithInputKept(message) {
    expect(screen.getByText(message)).toBeOnTheScreen()
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('nora@example.com')
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct horse')
  }

  test('opens Home after a successful sign-in', async () => {
    const { getPathname } = await renderGuestScreen('/sign-in')

    await submitCredentials()

    expect(getPathname()).toBe('/')
  })

  test.each([
    [401, 'invalid_credentials', {}, 'That email and password don’t match.'],
    [
      429,
      'rate_limited',
      { retryAfterSeconds: 841 },
      'Too many attempts. Try again in 15 minutes.',
    ],
    [429, 'rate_limited', { retryAfterSeconds: 5 }, 'Too many attempts. Try again in 1 minute.'],
  ])('explains %d %s %j and keeps the input', async (status, code, details, expectedMessage) => {
    const { api } = await renderGuestScreen('/sign-in')
    api.refuseRoute('POST /auth/login', status, code, details)

    await submitCredentials()

    expectMessageWithInputKept(expectedMessage)
  })

  test('explains an unreachable server and keeps the input', async () => {
    const { api } = await renderGuestScreen('/sign-in')
    api.disconnectRoute('POST /auth/login')

    await submitCredentials()

    expectMessageWithInputKept(/The server can’t be reached/)
  })

  test('explains a timeout and keeps the input', async () => {
    const fetch = ({ signal }) =>
      new Promise((_, reject) => signal.addEventListener('abort', reject))
    await renderGuestScreen('/sign-in', { fetch })

    await submitCredentials()
    await advanceTime(15_000)

    expectMessageWithInputKept('The server is taking too long. Try again.')
  })

  test('opens when the token is revoked', async () => {
    await renderApp('/more', {
      arrange: ({ api }) => api.refuseRoute('GET /auth/session', 401, 'invalid_token'),
    })

    expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen()
  })

  test('opens when the stored token cannot be read', async () => {
    const { getPathname } = await renderApp('/more', {
      arrange({ services }) {
        services.tokenStore.getToken = () => Promise.reject(new Error('Could not decrypt'))
      },
    })

    expect(getPathname()).toBe('/sign-in')
  })
})

describe('create business', () => {
  async function submitRegistration(password = 'correct horse') {
    await typeText('Business name', ' Quay Stores ')
    await typeText('Your name', 'Nora Whitfield')
    await typeText('Email', 'nora@example.com')
    await typeText('Password', password)
    await pressButton('Create business')
  }

  const getSentBusiness = (api) => api.listRequests('POST /auth/register')[0].body.business

  test('defaults to the currency and time zone of the phone', async () => {
    const { api } = await renderGuestScreen('/create-business', { locale: GERMAN_LOCALE })

    await submitRegistration()

    expect(getSentBusiness(api)).toEqual({
      name: 'Quay Stores',
      currency: 'EUR',
      fiscalStartMonth: 1,
      timeZone: 'Europe/Berlin',
    })
  })

  test('sends a currency that was found by its code', async () => {
    const { api } = await renderGuestScreen('/create-business')
    await pressButton('Currency: US Dollar')
    await typeText('Search', 'kes')
    await pressButton(/Kenyan Shilling/)

    await submitRegistration()

    expect(getSentBusiness(api).currency).toBe('KES')
  })

  test('requires a choice when the currency of the phone is not listed', async () => {
    await renderGuestScreen('/create-business', { locale: { ...GERMAN_LOCALE, currency: 'XXX' } })

    await submitRegistration()

    expect(screen.getByText('This is required.')).toBeOnTheScreen()
  })

  test('refuses a short password', async () => {
    await renderGuestScreen('/create-business')

    await submitRegistration('1234567')

    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen()
  })

  test.each([
    [409, 'duplicate_value', 'email', /This email already has an account/],
    [422, 'validation_error', 'business.timeZone', /Choose a city in the phone’s date and time/],
  ])('explains %d %s on %s', async (status, code, field, expectedMessage) => {
    const { api } = await renderGuestScreen('/create-business')
    api.refuseRoute('POST /auth/register', status, code, { field })

    await submitRegistration()

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
  })
})

describe('join', () => {
  async function submitCode() {
    await typeText('Invite code', 'k7qm2xwd9rtb')
    await pressButton('Continue')
  }

  test('describes the invite before asking for an account', async () => {
    await renderGuestScreen('/join')

    await submitCode()

    expect(screen.getByText('Nora Whitfield invited you to work at Old Town.')).toBeOnTheScreen()
  })

  test('accepts the invite with the invited email by default', async () => {
    const { api } = await renderGuestScreen('/join')
    await submitCode()
    await typeText('Your name', 'Sam Lee')
    await typeText('Password', 'correct horse')

    await pressButton('Join the team')

    expect(api.listRequests('POST /auth/invite/accept')[0].body).toEqual({
      code: 'K7QM-2XWD-9RTB',
      displayName: 'Sam Lee',
      email: 'sam@example.com',
      password: 'correct horse',
    })
  })

  test('explains an invalid code and keeps it', async () => {
    const { api } = await renderGuestScreen('/join')
    api.refuseRoute('POST /auth/invite/preview', 422, 'invalid_invite_code', { field: 'code' })

    await submitCode()

    expect(screen.getByText(/This code is mistyped, used or expired/)).toBeOnTheScreen()
    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7QM-2XWD-9RTB')
  })
})

describe('reset password', () => {
  const url = '/reset-password?email=nora@example.com'

  test('starts with the email that was typed on sign-in', async () => {
    await renderGuestScreen('/sign-in')
    await typeText('Email', 'nora+shop@example.com')

    await pressButton('Forgot password?')
    await pressButton('Send code')

    expect(screen.getByText(/If nora\+shop@example.com has an account/)).toBeOnTheScreen()
  })

  test('sends the code with the new password', async () => {
    const { api } = await renderGuestScreen(url)
    await pressButton('Send code')
    await typeText('Code from the email', '12345678')
    await typeText('New password', 'correct horse')

    await pressButton('Save and sign in')

    expect(api.listRequests('POST /auth/password-reset/confirm')[0].body).toEqual({
      email: 'nora@example.com',
      code: '1234-5678',
      password: 'correct horse',
    })
  })

  test('explains that the server has no mail', async () => {
    const { api } = await renderGuestScreen(url)
    api.setHandler('POST /auth/password-reset', () => ({ isMailConfigured: false }))

    await pressButton('Send code')

    expect(screen.getByText(/Your server can’t send email yet/)).toBeOnTheScreen()
  })
})
