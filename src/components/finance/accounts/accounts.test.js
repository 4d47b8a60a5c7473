import { screen } from '@testing-library/react-native'
import { pressButton, renderApp, setSwitch, typeText } from '@/dev/testing/renderApp'

async function submitNewAccount({ accountClass } = {}) {
  await pressButton('New account')
  await typeText('Name', 'Partner drawings')
  await typeText('Code', '3010')
  if (accountClass) {
    await pressButton('Class: Expense')
    await pressButton(accountClass)
  }
  await pressButton('Save')
}

async function openAccountSheet(name) {
  const view = await renderApp('/books/accounts')
  await pressButton(name)
  await pressButton('Edit account')
  return view
}

test('adds an equity account under financing', async () => {
  const { api } = await renderApp('/books/accounts')

  await submitNewAccount({ accountClass: /^Equity/ })

  expect(api.state.accounts.at(-1)).toMatchObject({
    code: '3010',
    accountClass: 'equity',
    cashFlowCategory: 'financing',
  })
})

test('shows the refusal of a code that is in use', async () => {
  const { api } = await renderApp('/books/accounts')
  api.refuseRoute('POST /accounts', 409, 'duplicate_value', { field: 'code' })

  await submitNewAccount()

  expect(screen.getByRole('alert')).toHaveTextContent(/already/)
})

test('deactivates an account', async () => {
  const { api } = await openAccountSheet(/Equipment/)

  await setSwitch('Active', false)
  await pressButton('Save')

  expect(api.state.accounts.find(({ code }) => code === '1500').active).toBe(false)
})

test('offers no deactivation for an account that posting uses', async () => {
  await openAccountSheet(/Bank/)

  expect(screen.getByText(/so it stays active/)).toBeOnTheScreen()
  expect(screen.queryByLabelText('Active')).toBeNull()
})

test('shows a manager the accounts without the add button', async () => {
  await renderApp('/books/accounts', { role: 'manager' })

  expect(await screen.findByText('Equipment')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'New account' })).toBeNull()
})
